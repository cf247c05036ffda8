import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/src/lib/contexts/account-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { listSavedWords, sortListedWords } from "@/src/lib/data/list-saved-words";
import { readStudyWords } from "@/src/lib/data/read-study-words";
import type { TextFile } from "@/src/lib/device/types";
import type { StudyWord } from "@/src/lib/study-word";
import { CSV_COLUMNS, renderAnkiText, renderCsv } from "@/src/lib/text-processing/export-words";

import { useShowError } from "./use-error-message";
import { useLanguagePair } from "./use-profile";

export type ExportFormat = "csv" | "anki";

/** Writes the saved words on the device to a file, and opens the share sheet. */
export function useExportWords(format: ExportFormat): UseMutationResult<void, unknown, void> {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { fileGateway, localeProvider } = useServices();
  const pair = useLanguagePair();

  function renderFile(words: StudyWord[]): TextFile {
    const timeZone = localeProvider.getTimeZone();
    if (format === "anki") {
      return {
        name: "kumquat-anki.txt",
        mimeType: "text/plain",
        text: renderAnkiText(words, pair, timeZone),
      };
    }
    const text = renderCsv(words, {
      headers: CSV_COLUMNS.map((column) => t(`export.columns.${column}`)),
      formatState: (state) => t(`cardStates.${state}`),
      timeZone,
    });
    return { name: "kumquat-words.csv", mimeType: "text/csv", text };
  }

  return useMutation({
    mutationFn: async () => {
      const savedWords = sortListedWords(listSavedWords(store.getSnapshot()), "added").map(
        ({ word }) => word,
      );
      await fileGateway.shareFile(renderFile(await readStudyWords(store, savedWords, pair)));
    },
    onError: useShowError(),
  });
}
