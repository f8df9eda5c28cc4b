import { File, Paths } from "expo-file-system";

const TEMPORARY_FILE_NAME = "survey.tmp";

// Paths are resolved on every call, because the iOS container path changes between updates.
const getDocumentFile = (fileName) => new File(Paths.document, fileName);
const getTemporaryFile = () => new File(Paths.cache, TEMPORARY_FILE_NAME);

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

export const fileStore = {
  /** File.write is not atomic, so the text goes to a temporary file that then replaces the target. */
  writeFile(fileName, text) {
    try {
      const temporaryFile = getTemporaryFile();
      temporaryFile.write(new TextEncoder().encode(text));
      temporaryFile.moveSync(getDocumentFile(fileName), { overwrite: true });
    } finally {
      // A moved File object points at the target, so the clean-up needs a new one.
      deleteIfPresent(getTemporaryFile());
    }
  },
  deleteFile: (fileName) => deleteIfPresent(getDocumentFile(fileName)),
  hasFile: (fileName) => getDocumentFile(fileName).exists,
  getFileUri: (fileName) => getDocumentFile(fileName).uri,
  listFileNames: () =>
    Paths.document
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name),
};
