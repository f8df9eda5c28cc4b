/** Keeps files in a Map of name to text. Setting `writeError` or `deleteError` makes that operation throw. */
export function createFakeFileStore(files = new Map()) {
  const fileStore = {
    files,
    writeError: null,
    deleteError: null,
    directoryUri: "file:///documents/",
    writeFile(fileName, text) {
      if (fileStore.writeError) throw fileStore.writeError;
      files.set(fileName, text);
    },
    deleteFile(fileName) {
      if (fileStore.deleteError) throw fileStore.deleteError;
      files.delete(fileName);
    },
    hasFile: (fileName) => files.has(fileName),
    listFileNames: () => [...files.keys()],
    getFileUri: (fileName) => fileStore.directoryUri + fileName,
    readUri: (fileUri) => files.get(fileUri.replace(fileStore.directoryUri, "")),
  };
  return fileStore;
}
