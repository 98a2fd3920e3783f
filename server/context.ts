import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Limits } from './limits';
import type { Mailer } from './mail';
import type { KeyedHash } from './secrets';

/** What requests are served with. */
export interface Context {
  pool: Pool;
  limits: Limits;
  hash: KeyedHash;
  mailer: Mailer;
  log: Logger;
  publicUrl: string;
  proxyHops: number;
}

export interface Caller {
  /** Empty when none was sent. */
  token: string;
  network: string;
  installation?: string;
}
