import { useLocalSearchParams } from "expo-router";

import type { Language } from "@/src/lib/api/generated";
import { EntryLoader } from "@/src/lib/components/entry/entry-loader";
import { PendingEntryView } from "@/src/lib/components/entry/pending-entry-view";
import { MissingWordScreen } from "@/src/lib/components/generation/missing-word-screen";
import { StackScreen } from "@/src/lib/components/stack-screen";
import { useResolvedWord } from "@/src/lib/hooks/use-resolved-word";

type Params = { text: string; lang: Language; query?: string; ifMissing: "offer" | "generate" };

/** Opens an entry by the word's text, where `/entry/[id]` needs its id. */
export default function LookupRoute() {
  const { text, lang, query, ifMissing } = useLocalSearchParams<Params>();
  const result = useResolvedWord(text, lang);

  if (result.status === "found") {
    return <EntryLoader entryId={result.entryId} query={query} />;
  }
  if (result.status === "missing") {
    return (
      <MissingWordScreen
        text={text}
        lang={lang}
        query={query}
        isConfirmed={ifMissing === "generate"}
      />
    );
  }
  return (
    <StackScreen title={text}>
      <PendingEntryView result={result} />
    </StackScreen>
  );
}
