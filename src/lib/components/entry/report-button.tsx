import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getApiErrorCode } from "@/src/lib/api/errors";
import { Button } from "@/src/lib/components/button";
import { Dialog } from "@/src/lib/components/dialog";
import { TextField } from "@/src/lib/components/text-field";
import { useAccount } from "@/src/lib/contexts/account-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { useErrorMessage } from "@/src/lib/hooks/use-error-message";

type Props = { entryId: string; senseId: string | undefined };

export function ReportButton({ entryId, senseId }: Props) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  // Outlives the dialog, so that closing it by accident loses no text.
  const [message, setMessage] = useState("");

  const {
    mutate: sendReport,
    error,
    isPending,
  } = useMutation({
    mutationFn: () =>
      api.reportEntry({ path: { id: entryId }, body: { message: message.trim(), senseId } }),
    onSuccess: () => {
      setIsOpen(false);
      setMessage("");
      showToast({ message: t("report.sent") });
    },
  });
  const errorMessage =
    getApiErrorCode(error) === "invalid_request" ? t("report.invalid") : getErrorMessage(error);

  return (
    <>
      <Button
        variant="plain"
        icon="report"
        label={t("report.title")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t("report.title")}
          confirmLabel={t("report.send")}
          onConfirm={() => sendReport()}
          onCancel={() => setIsOpen(false)}
          isLoading={isPending}
        >
          <TextField
            label={t("report.label")}
            defaultValue={message}
            onChangeText={setMessage}
            error={error ? errorMessage : undefined}
            multiline
            autoFocus
          />
        </Dialog>
      )}
    </>
  );
}
