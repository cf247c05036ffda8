import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/src/lib/api/generated";
import { Button } from "@/src/lib/components/button";
import { PendingEntryView } from "@/src/lib/components/entry/pending-entry-view";
import { LoadingView, StatusView } from "@/src/lib/components/status-view";
import { useCreateEntry } from "@/src/lib/hooks/use-create-entry";
import { useErrorMessage } from "@/src/lib/hooks/use-error-message";
import { useGenerationUpdates } from "@/src/lib/hooks/use-generation-updates";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";

type Props = { entry: Entry };

/** Stands in for an entry that is generating or has failed. */
export function GenerationStatus({ entry: { id, headword, lang, status, failureReason } }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const creation = useCreateEntry();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isWaiting = isOnline && status === "generating" && !hasTimedOut;
  useGenerationUpdates(id, isWaiting, () => setHasTimedOut(true));

  if (failureReason === "not_a_word") {
    return (
      <StatusView
        icon="search"
        title={t("generation.notAWord", { headword, language: t(`languages.${lang}`) })}
        message={t("search.emptyMessage")}
      />
    );
  }
  if (!isOnline) {
    return <PendingEntryView result={{ status: "offline" }} />;
  }
  if (isWaiting) {
    return <LoadingView label={t("generation.generating")} />;
  }
  return (
    <StatusView
      icon="error"
      title={t("generation.failed")}
      message={creation.error ? getErrorMessage(creation.error) : undefined}
    >
      <Button
        label={t("common.retry")}
        onPress={() =>
          creation.mutate({ headword, lang }, { onSuccess: () => setHasTimedOut(false) })
        }
        isLoading={creation.isPending}
      />
    </StatusView>
  );
}
