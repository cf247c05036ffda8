import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ImportRow } from "@/src/lib/api/generated";
import { ImportForm } from "@/src/lib/components/import/import-form";
import { ImportPreview } from "@/src/lib/components/import/import-preview";
import { Screen } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { useBackButton } from "@/src/lib/hooks/use-back-button";
import { useImportDraft } from "@/src/lib/hooks/use-import-draft";

export default function ImportRoute() {
  const { t } = useTranslation();
  const [pastedText, setPastedText] = useImportDraft();
  const [rows, setRows] = useState<ImportRow[]>();
  const returnToForm = () => setRows(undefined);
  useBackButton(rows !== undefined, returnToForm);

  return (
    <Screen>
      <TopBar title={t("import.title")} onBack={rows && returnToForm} />
      {rows ? (
        <ImportPreview rows={rows} />
      ) : (
        <ImportForm text={pastedText} onChangeText={setPastedText} onPreview={setRows} />
      )}
    </Screen>
  );
}
