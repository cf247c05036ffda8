import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileGateway, TextFile, UploadFile } from "./types";

const TEXT_FILE_DIRECTORY = "TextFiles";
/** The others are where Expo's modules put their copies. */
const CACHE_DIRECTORIES = [
  TEXT_FILE_DIRECTORY,
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
];

export const nativeFileGateway: FileGateway = {
  async pickFile() {
    // Android's providers give CSV files many MIME types, so any file can be picked and the server judges it.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    return assets?.[0] ? describeUpload(assets[0]) : null;
  },

  createFile: (file) => describeUpload(writeCacheFile(file)),

  shareFile: async (file) => shareAsync(writeCacheFile(file).uri, { mimeType: file.mimeType }),

  deleteCachedFiles() {
    CACHE_DIRECTORIES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};

function writeCacheFile({ name, text }: TextFile): File {
  const file = new File(Paths.cache, TEXT_FILE_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  // As bytes, because a native string conversion may drop the byte order mark that Excel needs.
  file.write(new TextEncoder().encode(text));
  return file;
}

/** The server ignores the name and the type, but Android refuses a part that lacks them. */
function describeUpload({ uri, size = 0 }: { uri: string; size?: number }): UploadFile {
  return { uri, size, name: "words", type: "application/octet-stream" };
}
