/**
 * A browser gives the file to one tab and has no shared memory, so a write-ahead log needs the exclusive lock.
 * A page is never closed cleanly and each start reads the log, so it is kept short.
 */
export const DATABASE_SETUP =
  'PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 100';
