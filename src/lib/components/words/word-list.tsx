import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SectionTitle } from "@/src/lib/components/section-title";
import { Separator } from "@/src/lib/components/separator";
import { StatusView } from "@/src/lib/components/status-view";
import type { ListedWord } from "@/src/lib/data/list-saved-words";
import { useClock } from "@/src/lib/hooks/use-clock";
import { useDateFormatter } from "@/src/lib/hooks/use-date-formatter";
import { useSyncRefreshControl } from "@/src/lib/hooks/use-sync-refresh-control";

import { SavedWordRow } from "./saved-word-row";

/** The list returns to its top when `scrollResetKey` changes. */
type Props = { listedWords: ListedWord[]; scrollResetKey: string };

export function WordList({ listedWords, scrollResetKey }: Props) {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const clock = useClock();
  const { formatDay } = useDateFormatter(clock);
  const listRef = useRef<FlashListRef<ListedWord>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);

  function formatDueDate(dueAt: Date): string {
    return dueAt <= clock.now ? t("words.dueNow") : t("words.dueOn", { day: formatDay(dueAt) });
  }

  return (
    <FlashList
      ref={listRef}
      data={listedWords}
      keyExtractor={({ word }) => word.id}
      renderItem={({ item }) => (
        <SavedWordRow {...item} dueLabel={formatDueDate(new Date(item.word.card.dueAt))} />
      )}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <SectionTitle>{t("words.count", { count: listedWords.length })}</SectionTitle>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <StatusView
          icon="search"
          title={t("words.noMatchTitle")}
          message={t("words.noMatchMessage")}
        />
      }
      // By default a row inserted at the top, such as a restored one, would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingBottom: 8 },
});
