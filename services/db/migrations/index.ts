import { schedule } from './schedule';

/** Append only: a database's version is the number of these that it has run. Instants are milliseconds, UTC. */
export const MIGRATIONS: readonly string[] = [schedule];
