import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Language } from "@/src/lib/api/generated";
import { ErrorView } from "@/src/lib/components/error-view";
import { GenerateOffer } from "@/src/lib/components/generation/generate-offer";
import { Icon } from "@/src/lib/components/icon";
import { RowGroup } from "@/src/lib/components/row-group";
import { ScreenContent } from "@/src/lib/components/screen";
import { LoadingView, StatusView } from "@/src/lib/components/status-view";
import { WordRow } from "@/src/lib/components/word-row";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { MAX_QUERY_LENGTH, useSearch } from "@/src/lib/hooks/use-search";
import { generateWord, openEntry } from "@/src/lib/navigation";
import { detectLanguage } from "@/src/lib/text-processing/query-keys";

import { LanguageFilter } from "./language-filter";

type Props = { query: string };

export function SearchResults({ query }: Props) {
  const { t } = useTranslation();
  const [filterLang, setFilterLang] = useState<Language>();

  return (
    <ScreenContent keyboardDismissMode="on-drag">
      <LanguageFilter
        detectedLang={detectLanguage(query)}
        value={filterLang}
        onChange={setFilterLang}
      />
      {Array.from(query).length > MAX_QUERY_LENGTH ? (
        <StatusView icon="error" title={t("search.tooLong", { limit: MAX_QUERY_LENGTH })} />
      ) : (
        <ResultList query={query} filterLang={filterLang} />
      )}
    </ScreenContent>
  );
}

function ResultList({ query, filterLang }: Props & { filterLang: Language | undefined }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { savedWords } = useAccountSnapshot();
  const { items, isLoading, canGenerate, error, retry } = useSearch(query, filterLang);
  const isEmpty = items.length === 0 && error === null && !canGenerate;

  if (isEmpty && isLoading) {
    return <LoadingView label={t("entry.lookingUp")} />;
  }
  return (
    <>
      {items.length > 0 && (
        <RowGroup>
          {items.map((item) => (
            <WordRow
              key={item.id}
              word={item}
              onPress={() => openEntry(item.id, query)}
              trailing={savedWords.has(item.id) && <Icon name="saved" color="accent" size={20} />}
            />
          ))}
        </RowGroup>
      )}
      {canGenerate && (
        <GenerateOffer
          text={query}
          defaultLang={filterLang ?? detectLanguage(query)}
          onGenerate={(lang) => generateWord(query, lang, query)}
        />
      )}
      {error && <ErrorView error={error} onRetry={retry} />}
      {isEmpty && (
        <StatusView
          icon="search"
          title={t("search.emptyTitle")}
          message={t(isOnline ? "search.emptyMessage" : "search.emptyOfflineMessage")}
        />
      )}
    </>
  );
}
