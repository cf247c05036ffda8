import { GenerationStatus } from "@/src/lib/components/generation/generation-status";
import { StackScreen } from "@/src/lib/components/stack-screen";
import { useEntry } from "@/src/lib/hooks/use-entry";

import { EntryScreen } from "./entry-screen";
import { PendingEntryView } from "./pending-entry-view";

/** `query` is the text that the learner looked up, if a search, a photo or a text led here. */
type Props = { entryId: string; query: string | undefined };

export function EntryLoader({ entryId, query }: Props) {
  const result = useEntry(entryId);

  if (result.status !== "loaded") {
    return (
      <StackScreen>
        <PendingEntryView result={result} />
      </StackScreen>
    );
  }

  const { entry } = result;
  // Generation found the text to be a mere form of another headword.
  if (entry.headwordEntryId !== null) {
    return <EntryLoader entryId={entry.headwordEntryId} query={query} />;
  }
  if (entry.status !== "ready") {
    return (
      <StackScreen title={entry.headword}>
        <GenerationStatus entry={entry} />
      </StackScreen>
    );
  }
  return <EntryScreen entry={entry} query={query} />;
}
