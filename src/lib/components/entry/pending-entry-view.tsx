import { useTranslation } from "react-i18next";

import { ErrorView } from "@/src/lib/components/error-view";
import { LoadingView, StatusView } from "@/src/lib/components/status-view";
import type { PendingResult } from "@/src/lib/hooks/use-entry";

type Props = { result: PendingResult };

export function PendingEntryView({ result }: Props) {
  const { t } = useTranslation();
  switch (result.status) {
    case "loading":
      return <LoadingView label={t("entry.lookingUp")} />;
    case "offline":
      return (
        <StatusView
          icon="offline"
          title={t("entry.offlineTitle")}
          message={t("entry.offlineMessage")}
        />
      );
    case "error":
      return <ErrorView error={result.error} onRetry={result.retry} />;
  }
}
