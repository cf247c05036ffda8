import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/src/lib/components/row-group";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { type ExportFormat, useExportWords } from "@/src/lib/hooks/use-export-words";

import { SettingRow } from "./setting-row";

export function TransferSettings() {
  const { t } = useTranslation();
  return (
    <RowGroup title={t("settings.words")}>
      <SettingRow
        icon="import"
        label={t("import.title")}
        onPress={() => router.navigate("/import")}
      />
      <ExportRow format="csv" />
      <ExportRow format="anki" />
    </RowGroup>
  );
}

function ExportRow({ format }: { format: ExportFormat }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const hasSavedWords = useAccountSnapshot().savedWords.size > 0;
  const { mutate: exportWords, isPending } = useExportWords(format);
  return (
    <SettingRow
      icon="export"
      label={t(`export.${format}`)}
      onPress={() => (hasSavedWords ? exportWords() : showToast({ message: t("export.empty") }))}
      isLoading={isPending}
    />
  );
}
