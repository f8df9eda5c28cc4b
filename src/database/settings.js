export function getSettings(database) {
  return database.getFirstSync("SELECT support_email AS supportEmail, last_export_at AS lastExportAt FROM settings");
}

/** Writes nothing when the address is unchanged, so that the app still starts on a full disk. */
export function setSupportEmail(database, supportEmail) {
  database.runSync("UPDATE settings SET support_email = ? WHERE support_email <> ?", [supportEmail, supportEmail]);
}

export function setLastExportAt(database, timestamp) {
  database.runSync("UPDATE settings SET last_export_at = ?", [timestamp]);
}
