import { useLocalSearchParams } from "expo-router";

import { EntryLoader } from "@/src/lib/components/entry/entry-loader";

export default function EntryRoute() {
  const { id, query } = useLocalSearchParams<{ id: string; query?: string }>();
  return <EntryLoader entryId={id} query={query} />;
}
