import { useTranslation } from "react-i18next";

import type { Entry, Sense } from "@/src/lib/api/generated";
import { IconButton } from "@/src/lib/components/icon-button";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { useSavedWordActions } from "@/src/lib/hooks/use-saved-word-actions";

/** `sense` is the one that is showing; the word's card will ask for it. */
type Props = { entry: Entry; sense: Sense | undefined };

export function SaveButton({ entry, sense }: Props) {
  const { t } = useTranslation();
  const { saveWord, deleteWord } = useSavedWordActions();
  const isSaved = useAccountSnapshot().savedWords.has(entry.id);

  return isSaved ? (
    <IconButton
      icon="saved"
      color="accent"
      label={t("entry.unsave")}
      onPress={() => deleteWord(entry)}
    />
  ) : (
    <IconButton
      icon="unsaved"
      color="text"
      label={t("entry.save")}
      onPress={() => saveWord(entry.id, sense?.id ?? null)}
    />
  );
}
