/** Run before a database is first read. A commit is on the disk before it is reported. */
export const DATABASE_SETUP = 'PRAGMA synchronous = FULL';
