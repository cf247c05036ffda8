import { router } from "expo-router";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { ScreenContent } from "@/src/lib/components/screen";
import { StatusView } from "@/src/lib/components/status-view";
import { TabScreen } from "@/src/lib/components/tab-screen";
import { WordList } from "@/src/lib/components/words/word-list";
import { WordListControls } from "@/src/lib/components/words/word-list-controls";
import {
  filterListedWords,
  listSavedWords,
  sortListedWords,
  type WordFilter,
  type WordOrder,
} from "@/src/lib/data/list-saved-words";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { useSyncRefreshControl } from "@/src/lib/hooks/use-sync-refresh-control";

export default function WordsRoute() {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const hasSavedWords = useAccountSnapshot().savedWords.size > 0;

  return (
    <TabScreen>
      {hasSavedWords ? (
        <FilterableWordList />
      ) : (
        <ScreenContent refreshControl={refreshControl}>
          <StatusView title={t("words.emptyTitle")} message={t("words.emptyMessage")}>
            <Button
              variant="plain"
              icon="import"
              label={t("import.title")}
              onPress={() => router.navigate("/import")}
            />
          </StatusView>
        </ScreenContent>
      )}
    </TabScreen>
  );
}

function FilterableWordList() {
  const snapshot = useAccountSnapshot();
  const [order, setOrder] = useState<WordOrder>("added");
  const [filter, setFilter] = useState<WordFilter>({ text: "", state: "all" });
  const deferredFilter = useDeferredValue(filter);

  const sortedWords = useMemo(
    () => sortListedWords(listSavedWords(snapshot), order),
    [snapshot, order],
  );
  const listedWords = useMemo(
    () => filterListedWords(sortedWords, deferredFilter, snapshot),
    [sortedWords, deferredFilter, snapshot],
  );

  return (
    <>
      <WordList
        listedWords={listedWords}
        scrollResetKey={JSON.stringify([order, deferredFilter])}
      />
      <WordListControls
        order={order}
        filter={filter}
        onChangeOrder={setOrder}
        onChangeFilter={setFilter}
      />
    </>
  );
}
