import { useState } from "react";

import type { Entry } from "@/src/lib/api/generated";
import { StackScreen } from "@/src/lib/components/stack-screen";
import { useAccount } from "@/src/lib/contexts/account-context";
import { findSavedSense } from "@/src/lib/data/entry-summary";
import { useRecordLookup } from "@/src/lib/hooks/use-record-lookup";

import { EntryHeader } from "./entry-header";
import { RelationSections } from "./relation-sections";
import { ReportButton } from "./report-button";
import { SaveButton } from "./save-button";
import { SenseStack } from "./sense-stack";

type Props = { entry: Entry; query: string | undefined };

export function EntryScreen({ entry, query }: Props) {
  const { store } = useAccount();
  const [senseId, setSenseId] = useState(
    () => store.getSnapshot().savedWords.get(entry.id)?.senseId,
  );
  const sense = findSavedSense(entry.senses, senseId);
  useRecordLookup(entry.id, query);

  return (
    <StackScreen actions={<SaveButton entry={entry} sense={sense} />}>
      <EntryHeader entry={entry} sense={sense} />
      {sense && (
        <SenseStack entry={entry} sense={sense} onSelectSense={({ id }) => setSenseId(id)} />
      )}
      <RelationSections entry={entry} />
      <ReportButton entryId={entry.id} senseId={sense?.id} />
    </StackScreen>
  );
}
