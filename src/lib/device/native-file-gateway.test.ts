import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { nativeFileGateway } from "./native-file-gateway";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: jest.fn((_parent, name) => ({ exists: name === "ImagePicker", delete: jest.fn() })),
  File: jest.fn((...parts) => ({
    uri: parts.join("/"),
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

const CSV_FILE = { name: "words.csv", mimeType: "text/csv", text: "\uFEFFă" };

it("returns a picked file as a form part", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///cache/生词.csv", size: 12 }] });

  expect(await nativeFileGateway.pickFile()).toEqual({
    uri: "file:///cache/生词.csv",
    size: 12,
    name: "words",
    type: "application/octet-stream",
  });
});

it("returns null when the picker is canceled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFileGateway.pickFile()).toBeNull();
});

it("writes UTF-8 with the byte order mark intact", () => {
  nativeFileGateway.createFile(CSV_FILE);

  const [bytes] = File.mock.results[0].value.write.mock.lastCall;
  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc4, 0x83]);
});

it("shares the written file with its type", async () => {
  await nativeFileGateway.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/TextFiles/words.csv", {
    mimeType: "text/csv",
  });
});

it("deletes only the cache directories that exist", () => {
  nativeFileGateway.deleteCachedFiles();

  const directories = Directory.mock.results.map(({ value }) => value);
  expect(directories.filter((directory) => directory.delete.mock.calls.length > 0)).toMatchObject([
    { exists: true },
  ]);
});
