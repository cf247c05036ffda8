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
  return <EntryScreen entry={result.entry} query={query} />;
}
