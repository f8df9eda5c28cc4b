import { VERSION_1 } from "./migrations/version1";
import { runTransaction } from "./transaction";

// The migration at index N upgrades schema version N to N + 1.
const MIGRATIONS = [VERSION_1];

export class UnsupportedSchemaError extends Error {
  constructor(foundVersion) {
    super(`Unsupported schema version: found ${foundVersion}, expected at most ${MIGRATIONS.length}`);
    this.name = "UnsupportedSchemaError";
  }
}

export function openDatabase(database) {
  database.openSync();
  // These pragmas are per connection. VACUUM needs temporary storage, and Android gives SQLite no directory for it.
  database.execSync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY");

  const { user_version: storedVersion } = database.getFirstSync("PRAGMA user_version");
  if (storedVersion > MIGRATIONS.length) throw new UnsupportedSchemaError(storedVersion);

  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    runTransaction(database, () => {
      database.execSync(MIGRATIONS[version]);
      database.execSync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
