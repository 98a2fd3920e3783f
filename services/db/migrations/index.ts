import { backup } from './backup';
import { bids } from './bids';
import { flashcards } from './flashcards';
import { games } from './games';
import { layovers } from './layovers';
import { manuals } from './manuals';
import { phrases } from './phrases';
import { readiness } from './readiness';
import { schedule } from './schedule';
import { wellness } from './wellness';

/** Append only: a database's version is the number of these that it has run. Instants are milliseconds, UTC. */
export const MIGRATIONS: readonly string[] = [
  schedule,
  manuals,
  phrases,
  layovers,
  readiness,
  wellness,
  bids,
  flashcards,
  games,
  backup,
];
