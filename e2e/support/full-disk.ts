/** Leaves a phone's SQLite no room for an entry over a kilobyte. Returns the function that frees it again. */
export function fillDisk(database) {
  database.pragma('max_page_count = 1');
  const pad = database.prepare(
    "INSERT INTO entries (entity, id, updated_at, deleted, payload) VALUES ('filler', random(), '', 1, zeroblob(1000))",
  );
  try {
    for (;;) pad.run();
  } catch (error) {
    if (error.code !== 'SQLITE_FULL') throw error;
  }
  return () => database.pragma('max_page_count = 1000000');
}
