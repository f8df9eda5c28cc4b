import { openDatabase, UnsupportedSchemaError } from "../database/openDatabase";
import { setSupportEmail } from "../database/settings";

/** Returns "ready", "newerSchema" or "failed". A database that does not open is left as it is. */
export function openStorage({ database, configuration }) {
  try {
    openDatabase(database);
    setSupportEmail(database, configuration.supportEmail);
    return "ready";
  } catch (error) {
    return error instanceof UnsupportedSchemaError ? "newerSchema" : "failed";
  }
}
