const WRITE_STATEMENT = /^\s*(insert|replace|update|delete|commit)\b/i;
const UNLIMITED_PAGE_COUNT = 1_000_000;

/**
 * Makes the database full after `allowedWriteCount` more writes. `COMMIT` counts as a write.
 * `max_page_count` alone admits a row that fits an existing page, so an oversized insert precedes
 * each later write. The error and the state of the transaction are then SQLite's own.
 * Returns a function that frees the space.
 */
export function simulateFullDatabase({ sqlDriver }, allowedWriteCount = 0) {
  const { executeScript, executeStatement } = sqlDriver;
  let writeCount = 0;

  async function enforceWriteLimit(sql) {
    if (!WRITE_STATEMENT.test(sql)) return;
    writeCount += 1;
    if (writeCount <= allowedWriteCount) return;
    // SQLite raises a max_page_count of 1 to the present page count.
    await executeScript(`
      PRAGMA max_page_count = 1;
      INSERT INTO preferences VALUES ('oversized', hex(zeroblob(100000)));
    `).finally(() => executeScript(`PRAGMA max_page_count = ${UNLIMITED_PAGE_COUNT}`));
  }

  sqlDriver.executeScript = (sql) => enforceWriteLimit(sql).then(() => executeScript(sql));
  sqlDriver.executeStatement = (sql, parameters) =>
    enforceWriteLimit(sql).then(() => executeStatement(sql, parameters));
  return () => Object.assign(sqlDriver, { executeScript, executeStatement });
}
