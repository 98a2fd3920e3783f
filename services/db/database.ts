import { createQueue } from '@/lib/queue';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** What a SQLite library must provide. */
export interface SqlConnection {
  query(sql: string, params: SqlValue[]): Promise<unknown[]>;
  /** Several statements, with no parameters. */
  script(sql: string): Promise<void>;
}

export interface Reader {
  query<Row = SqlRow>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  script(sql: string): Promise<void>;
  newId(): string;
}

export interface Database extends Reader {
  /** Every write goes through here. Inside, use only `tx`: the database itself is waiting for the work to end. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** A transaction that is always rolled back: to try a change out, or to read many tables at one moment. */
  rehearse<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Returns a function that stops listening. */
  onCommit(listener: () => void): () => void;
}

/** One connection and one queue, so that transactions never interleave and no read sees half of one. */
export function createDatabase(open: () => Promise<SqlConnection>, newId: () => string): Database {
  const enqueue = createQueue();
  const listeners = new Set<() => void>();
  let opened: SqlConnection | undefined;

  const withConnection = <T>(work: (tx: Transaction) => Promise<T>) =>
    enqueue(async () => {
      const connection = opened ?? (await open());
      if (!opened) await connection.script('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;');
      opened = connection;
      return work({
        query: <Row>(sql: string, params: SqlValue[] = []) => connection.query(sql, params) as Promise<Row[]>,
        script: (sql) => connection.script(sql),
        newId,
      });
    });

  const inTransaction = <T>(work: (tx: Transaction) => Promise<T>, ending: 'COMMIT' | 'ROLLBACK') =>
    withConnection(async (tx) => {
      await tx.script('BEGIN IMMEDIATE');
      try {
        const outcome = await work(tx);
        await tx.script(ending);
        return outcome;
      } catch (error) {
        // SQLite rolls back by itself on a full disk, and the first error is the one to show.
        await tx.script('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });

  return {
    query: (sql, params) => withConnection((reader) => reader.query(sql, params)),
    rehearse: (work) => inTransaction(work, 'ROLLBACK'),
    async transaction(work) {
      const result = await inTransaction(work, 'COMMIT');
      listeners.forEach((listener) => listener());
      return result;
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
