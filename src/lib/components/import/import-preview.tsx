import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ImportRow } from "@/src/lib/api/generated";
import { Badge } from "@/src/lib/components/badge";
import { Button } from "@/src/lib/components/button";
import { ErrorText } from "@/src/lib/components/error-text";
import { ScreenFooter } from "@/src/lib/components/screen";
import { Separator } from "@/src/lib/components/separator";
import { Statistic, StatisticRow } from "@/src/lib/components/statistic";
import { WordRow } from "@/src/lib/components/word-row";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { useErrorMessage } from "@/src/lib/hooks/use-error-message";
import {
  type ClassifiedRow,
  type ImportRowStatus,
  useImportRows,
} from "@/src/lib/hooks/use-import-rows";
import { openEntry } from "@/src/lib/navigation";
import type { Tint } from "@/src/lib/themes";

const STATUSES: ImportRowStatus[] = ["found", "saved", "unknown"];
const STATUS_TINTS: Record<ImportRowStatus, Tint> = {
  found: "positive",
  saved: "info",
  unknown: "caution",
};

export function ImportPreview({ rows }: { rows: ImportRow[] }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const { classifiedRows, generatableCount, generation, saving } = useImportRows(rows);
  const countRows = (status: ImportRowStatus) =>
    classifiedRows.filter((item) => item.status === status).length;
  const foundCount = countRows("found");
  const error = saving.error ?? generation.error;

  function showSavedWords(count: number): void {
    showToast({ message: t("import.done", { count }) });
    router.dismissTo("/words");
  }

  return (
    <>
      <View style={styles.counts}>
        <StatisticRow>
          {STATUSES.map((status) => (
            <Statistic
              key={status}
              label={t(`import.statuses.${status}`)}
              value={countRows(status)}
              color={STATUS_TINTS[status]}
            />
          ))}
        </StatisticRow>
      </View>
      <FlashList
        data={classifiedRows}
        renderItem={({ item }) => <PreviewRow {...item} />}
        ItemSeparatorComponent={Separator}
      />
      <ScreenFooter>
        {error && <ErrorText>{getErrorMessage(error)}</ErrorText>}
        {generatableCount > 0 && (
          <Button
            variant="plain"
            icon="generate"
            label={t("import.generate", { count: generatableCount })}
            onPress={() => generation.mutate()}
            isLoading={generation.isPending}
          />
        )}
        <Button
          label={t("import.save", { count: foundCount })}
          onPress={() => saving.mutate(undefined, { onSuccess: showSavedWords })}
          isDisabled={foundCount === 0}
          isLoading={saving.isPending}
        />
      </ScreenFooter>
    </>
  );
}

function PreviewRow({
  row: { text, lang, entryId, headword, reading, gloss },
  status,
}: ClassifiedRow) {
  const { t } = useTranslation();
  return (
    <WordRow
      word={{ headword: headword ?? text, lang, reading, gloss: gloss ?? t(`languages.${lang}`) }}
      onPress={entryId ? () => openEntry(entryId) : undefined}
      trailing={<Badge label={t(`import.statuses.${status}`)} tint={STATUS_TINTS[status]} />}
    />
  );
}

const styles = StyleSheet.create({
  counts: { paddingHorizontal: 12, paddingBottom: 12 },
});
