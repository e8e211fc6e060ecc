import { Paths } from "expo-file-system";

import { fileStore } from "~/lib/device/file-store";

const mockFiles = new Set();

jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create() {}
    move(destination) {
      mockFiles.delete(this.uri);
      mockFiles.add(destination.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: {} };
});

const PHOTO = { id: "a1", kind: "photo" };

beforeEach(() => {
  mockFiles.clear();
  Paths.document = "file:///first/Documents";
});

it("moves a capture out of the cache directory", async () => {
  mockFiles.add("file:///first/Caches/capture.jpg");

  await fileStore.importFile(PHOTO, "file:///first/Caches/capture.jpg");

  expect([...mockFiles]).toEqual(["file:///first/Documents/media/a1.jpg"]);
});

it("finds a file after the app's container has moved", async () => {
  await fileStore.getUri(PHOTO);
  Paths.document = "file:///second/Documents";
  mockFiles.add("file:///second/Documents/media/a1.jpg");

  expect(await fileStore.getUri(PHOTO)).toBe("file:///second/Documents/media/a1.jpg");
});
