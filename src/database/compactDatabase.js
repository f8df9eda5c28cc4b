/**
 * Rebuilds the database file from its live rows. secure_delete zeroes a deleted row where it stands, but not the stale
 * copies that page rebalancing left behind earlier.
 */
export function compactDatabase(database) {
  database.execSync("VACUUM");
}
