import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/src/lib/hooks/use-error-message";

import { Button } from "./button";
import { StatusView } from "./status-view";

type Props = { error: unknown; onRetry: () => void };

export function ErrorView({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <StatusView icon="error" title={getErrorMessage(error)}>
      <Button label={t("common.retry")} onPress={onRetry} />
    </StatusView>
  );
}
