import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { ErrorText } from "@/src/lib/components/error-text";
import { useAccount } from "@/src/lib/contexts/account-context";
import { createEntryQuery } from "@/src/lib/hooks/use-entry";
import { useErrorMessage } from "@/src/lib/hooks/use-error-message";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";

/** Slightly longer than the server waits for the generator by default. */
const EXAMPLES_TIMEOUT_MS = 125_000;

type Props = { entryId: string; senseId: string };

export function MoreExamplesButton({ entryId, senseId }: Props) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  const {
    mutate: requestExamples,
    data: reply,
    error,
    isPending,
  } = useMutation({
    mutationFn: () =>
      api.generateExamples({
        path: { id: entryId },
        body: { senseId },
        timeout: EXAMPLES_TIMEOUT_MS,
      }),
    // The server stores the examples on the sense, where they may replace older ones.
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: createEntryQuery(api, entryId).queryKey }),
  });

  return (
    <>
      <Button
        variant="secondary"
        icon={isOnline ? "generate" : "offline"}
        label={t("generation.moreExamples")}
        onPress={() => requestExamples()}
        isLoading={isPending}
        isDisabled={!isOnline}
      />
      {error && <ErrorText>{getErrorMessage(error)}</ErrorText>}
      {reply?.data.examples.length === 0 && <ErrorText>{t("generation.noNewExamples")}</ErrorText>}
    </>
  );
}
