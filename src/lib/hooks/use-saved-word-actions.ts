import { useTranslation } from "react-i18next";

import type { Entry } from "@/src/lib/api/generated";
import { useAccount } from "@/src/lib/contexts/account-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { createDeleteChange, createSaveChange } from "@/src/lib/data/create-changes";

import { useShowError } from "./use-error-message";

type SavedWordActions = {
  saveWord: (entryId: string, senseId: string | null) => void;
  /** Deletes the word and offers to undo that. */
  deleteWord: (entry: Pick<Entry, "id" | "headword">) => void;
};

export function useSavedWordActions(): SavedWordActions {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useShowToast();
  const showError = useShowError();

  function saveWord(entryId: string, senseId: string | null): void {
    store
      .enqueueChange(createSaveChange(store.getSnapshot(), entryId, senseId, new Date()))
      .catch(showError);
  }

  function deleteWord({ id, headword }: Pick<Entry, "id" | "headword">): void {
    const snapshot = store.getSnapshot();
    const senseId = snapshot.savedWords.get(id)?.senseId ?? null;
    const undoToast = {
      message: t("words.deleted", { headword }),
      action: { label: t("common.undo"), onPress: () => saveWord(id, senseId) },
    };
    store
      .enqueueChange(createDeleteChange(snapshot, id, new Date()))
      .then(() => showToast(undoToast), showError);
  }

  return { saveWord, deleteWord };
}
