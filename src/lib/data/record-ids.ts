import { v5 as createUuidV5 } from "uuid";

/** Derives the ids as the server does, so that two offline devices that save one word agree on them. */
export function getRecordIds(
  userId: string,
  entryId: string,
): { savedWordId: string; cardId: string } {
  return {
    savedWordId: createUuidV5(`saved-word:${entryId}`, userId),
    cardId: createUuidV5(`card:${entryId}`, userId),
  };
}
