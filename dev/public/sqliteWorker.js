import initSqlite from './sqlite/sqlite3.mjs';

// SQLite warns that its other storage driver, which needs special headers and is not used here, is unavailable.
self.sqlite3ApiConfig = { warn: console.debug };

// One tab owns the file. A reload or a second tab waits here until the owner is gone.
const opening = new Promise((resolve, reject) => {
  navigator.locks
    .request('crosscheck.db', async () => {
      const pool = await (await initSqlite()).installOpfsSAHPoolVfs({});
      const database = new pool.OpfsSAHPoolDb('/crosscheck.db');
      // Without shared memory, write-ahead logging needs an exclusive lock.
      resolve(database.exec('PRAGMA locking_mode = EXCLUSIVE'));
      await new Promise(() => {});
    })
    .catch(reject);
});

self.onmessage = async ({ data: { sql, params } }) => {
  try {
    const bind = params.length > 0 ? params : undefined;
    self.postMessage({ rows: (await opening).exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' }) });
  } catch (error) {
    self.postMessage({ error: error.message });
  }
};
