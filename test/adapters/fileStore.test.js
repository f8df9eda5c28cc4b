import { File, Paths } from "expo-file-system";
import { fileStore } from "../../src/adapters/fileStore";

const mockBytesByUri = new Map();

// Follows the native module: a move changes the object's URI, and deleting a missing file throws.
jest.mock("expo-file-system", () => {
  class File {
    constructor(directory, name) {
      this.uri = directory.uri + name;
      this.name = name;
    }
    get exists() {
      return mockBytesByUri.has(this.uri);
    }
    write(bytes) {
      mockBytesByUri.set(this.uri, bytes);
    }
    delete() {
      if (!mockBytesByUri.delete(this.uri)) throw new Error("File does not exist");
    }
    moveSync(destination, options) {
      if (destination.exists && !options?.overwrite) throw new Error("Destination already exists");
      destination.write(mockBytesByUri.get(this.uri));
      this.delete();
      this.uri = destination.uri;
    }
  }
  return { File, Paths: { cache: { uri: "file:///cache/" } } };
});

const readFiles = () => [...mockBytesByUri].map(([uri, bytes]) => [uri, Buffer.from(bytes).toString("hex")]);

beforeEach(() => {
  mockBytesByUri.clear();
  Paths.document = { uri: "file:///documents/" };
});

afterEach(() => jest.restoreAllMocks());

test("replaces the file with UTF-8 bytes and leaves no temporary file", () => {
  fileStore.writeFile("survey.txt", "old");

  fileStore.writeFile("survey.txt", "\ufeff–");

  expect(readFiles()).toEqual([["file:///documents/survey.txt", "efbbbfe28093"]]);
});

test("a write that stops halfway leaves the previous file and nothing else", () => {
  fileStore.writeFile("survey.txt", "A");
  jest.spyOn(File.prototype, "write").mockImplementation(function writePartially(bytes) {
    mockBytesByUri.set(this.uri, bytes.slice(0, 1));
    throw new Error("No space left on device");
  });

  expect(() => fileStore.writeFile("survey.txt", "BC")).toThrow("No space left");
  expect(readFiles()).toEqual([["file:///documents/survey.txt", "41"]]);
});

test("deletes a file", () => {
  fileStore.writeFile("survey.txt", "A");

  fileStore.deleteFile("survey.txt");

  expect(fileStore.hasFile("survey.txt")).toBe(false);
});

test("deleting a missing file succeeds", () => {
  expect(() => fileStore.deleteFile("survey.txt")).not.toThrow();
});

test("lists files and skips directories", () => {
  Paths.document.list = () => [new File(Paths.document, "survey.txt"), { name: "SQLite" }];

  expect(fileStore.listFileNames()).toEqual(["survey.txt"]);
});

test("resolves a URI against the current document directory", () => {
  Paths.document = { uri: "file:///new-container/" };

  expect(fileStore.getFileUri("survey.txt")).toBe("file:///new-container/survey.txt");
});
