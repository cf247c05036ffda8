import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/src/lib/components/dialog";
import { ErrorText } from "@/src/lib/components/error-text";
import { Text } from "@/src/lib/components/text";
import { useAccount } from "@/src/lib/contexts/account-context";
import { useSession } from "@/src/lib/contexts/session-context";
import { useErrorMessage } from "@/src/lib/hooks/use-error-message";

import { SettingRow } from "./setting-row";

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon="delete"
        label={t("settings.deleteAccount")}
        isDestructive
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountDialog onCancel={() => setIsOpen(false)} />}
    </>
  );
}

function DeleteAccountDialog({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { endSession } = useSession();
  const getErrorMessage = useErrorMessage();
  const deletion = useMutation({ mutationFn: () => api.deleteAccount().then(endSession) });

  return (
    <Dialog
      title={t("settings.deleteAccountTitle")}
      confirmLabel={t("settings.deleteAccountConfirm")}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onCancel}
    >
      <Text>{t("settings.deleteAccountMessage")}</Text>
      {deletion.error && <ErrorText>{getErrorMessage(deletion.error)}</ErrorText>}
    </Dialog>
  );
}
