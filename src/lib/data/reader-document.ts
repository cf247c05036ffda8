import * as v from "valibot";

import { vLanguage } from "@/src/lib/api/generated/valibot.gen";

import type { RecordStorage } from "./record-storage";

export const MAX_TEXT_LENGTH = 20_000;

/** A draft may exceed `MAX_TEXT_LENGTH`, but Android cannot read a record near 2 MB. */
const MAX_STORED_LENGTH = 200_000;

const DOCUMENT_KEY = "document";
const POSITION_KEY = "position";

const documentSchema = v.object({
  id: v.string(),
  text: v.string(),
  /** Null if the language is to be detected. */
  chosenLang: v.nullable(vLanguage),
  isEditing: v.boolean(),
});

const positionSchema = v.object({ documentId: v.string(), paragraphIndex: v.number() });

/** The text in the Read tab. */
export type ReaderDocument = v.InferOutput<typeof documentSchema> & {
  /** The paragraph that was at the top when the app last ran. */
  restoredParagraphIndex?: number;
};

export const EMPTY_DOCUMENT: ReaderDocument = {
  id: "",
  text: "",
  chosenLang: null,
  isEditing: true,
};

export function countCharacters(text: string): number {
  return Array.from(text.normalize("NFC")).length;
}

export async function readDocument(records: RecordStorage): Promise<ReaderDocument> {
  const [document = EMPTY_DOCUMENT, position] = await Promise.all([
    records.readRecord(DOCUMENT_KEY, documentSchema),
    records.readRecord(POSITION_KEY, positionSchema),
  ]);
  return position?.documentId === document.id
    ? { ...document, restoredParagraphIndex: position.paragraphIndex }
    : document;
}

/** Leaves the stored document as it is if `document` exceeds `MAX_STORED_LENGTH`. */
export async function writeDocument(
  records: RecordStorage,
  document: ReaderDocument,
): Promise<void> {
  if (document.text.length <= MAX_STORED_LENGTH) {
    await records.writeRecords([[DOCUMENT_KEY, document]]);
  }
}

export function writePosition(
  records: RecordStorage,
  position: v.InferOutput<typeof positionSchema>,
): Promise<void> {
  return records.writeRecords([[POSITION_KEY, position]]);
}
