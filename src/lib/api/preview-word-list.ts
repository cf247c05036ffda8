import type { UploadFile } from "@/src/lib/device/types";

import type { ImportRow, KumquatApi } from "./generated";

const MAX_FILE_SIZE = 5 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 120_000;

export class FileTooLargeError extends Error {}

/** Uploads a word list, and returns its words with their entries. Saves nothing. */
export async function previewWordList(api: KumquatApi, file: UploadFile): Promise<ImportRow[]> {
  // The server refuses it too, but a phone reads that reply only after it has sent the whole file.
  if (file.size > MAX_FILE_SIZE) {
    throw new FileTooLargeError(`The file has ${file.size} bytes; the limit is ${MAX_FILE_SIZE}.`);
  }

  const body = { file: file as Blob };
  const formData = new FormData();
  formData.append("file", body.file);

  const { data } = await api.previewImport({
    body,
    // The generated serializer would turn React Native's file reference into JSON text.
    bodySerializer: () => formData,
    // Otherwise axios labels the body as URL-encoded, which Android refuses for form data.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data.rows;
}
