import { shareAsync } from "expo-sharing";

import { saveFile } from "~/lib/device/save-file";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    create() {}
    open() {
      return { close() {} };
    }
  }
  return { Directory: Entry, File: Entry, FileMode: {}, Paths: { cache: "file:///cache" } };
});

it("shares a file under a name without square brackets", async () => {
  await saveFile("Audit[north].pdf", "application/pdf", []);

  expect(shareAsync.mock.lastCall[0]).toBe("file:///cache/shared/Audit(north).pdf");
});
