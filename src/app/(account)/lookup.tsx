import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Language } from "@/src/lib/api/generated";
import { EntryLoader } from "@/src/lib/components/entry/entry-loader";
import { PendingEntryView } from "@/src/lib/components/entry/pending-entry-view";
import { StackScreen } from "@/src/lib/components/stack-screen";
import { StatusView } from "@/src/lib/components/status-view";
import { useResolvedWord } from "@/src/lib/hooks/use-resolved-word";

/** Opens an entry by the word's text, where `/entry/[id]` needs its id. */
export default function LookupRoute() {
  const { t } = useTranslation();
  const { text, lang, query } = useLocalSearchParams<{
    text: string;
    lang: Language;
    query?: string;
  }>();
  const result = useResolvedWord(text, lang);

  if (result.status === "found") {
    return <EntryLoader entryId={result.entryId} query={query} />;
  }
  return (
    <StackScreen title={text}>
      {result.status === "missing" ? (
        <StatusView icon="search" title={t("errors.not_found")} />
      ) : (
        <PendingEntryView result={result} />
      )}
    </StackScreen>
  );
}
