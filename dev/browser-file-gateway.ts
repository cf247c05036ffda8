import type { FileGateway, TextFile } from "@/src/lib/device/types";
import { getDocumentAsync } from "expo-document-picker";

function createFile({ name, mimeType, text }: TextFile): File {
  return new File([text], name, { type: mimeType });
}

export const browserFileGateway: FileGateway = {
  pickFile: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null,

  createFile,

  /** Downloads the file, in place of a phone's share sheet. */
  async shareFile(file) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(createFile(file));
    link.download = file.name;
    link.click();
  },

  /** The preview keeps its files in memory only. */
  deleteCachedFiles() {},
};
