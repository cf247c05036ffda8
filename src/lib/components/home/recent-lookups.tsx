import { useTranslation } from "react-i18next";

import { RowGroup } from "@/src/lib/components/row-group";
import { StatusView } from "@/src/lib/components/status-view";
import { WordRow } from "@/src/lib/components/word-row";
import { describeEntry } from "@/src/lib/data/entry-summary";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { openEntry } from "@/src/lib/navigation";

export function RecentLookups() {
  const { t } = useTranslation();
  const pair = useLanguagePair();
  const { lookups, entrySummaries } = useAccountSnapshot();
  const summaries = lookups.flatMap((lookup) => entrySummaries.get(lookup.entryId) ?? []);

  if (summaries.length === 0) {
    return <StatusView title={t("home.emptyTitle")} message={t("home.emptyMessage")} />;
  }
  return (
    <RowGroup title={t("home.recent")}>
      {summaries.map((summary) => (
        <WordRow
          key={summary.id}
          word={describeEntry(summary, pair)}
          onPress={() => openEntry(summary.id)}
        />
      ))}
    </RowGroup>
  );
}
