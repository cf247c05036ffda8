import { useTranslation } from "react-i18next";

import { Dialog } from "@/src/lib/components/dialog";
import { Text } from "@/src/lib/components/text";
import { useAccount } from "@/src/lib/contexts/account-context";
import { useSession } from "@/src/lib/contexts/session-context";
import { useShowError } from "@/src/lib/hooks/use-error-message";
import { useProfile } from "@/src/lib/hooks/use-profile";
import { useSignOut } from "@/src/lib/hooks/use-sign-out";

import { SettingRow } from "./setting-row";

export function SignOutRow() {
  const { t } = useTranslation();
  const { email } = useProfile();
  const { unsentCount } = useAccount().store.queue;
  const { endSession } = useSession();
  const showError = useShowError();
  const signOut = useSignOut();

  return (
    <>
      <SettingRow
        icon="signOut"
        label={t("settings.signOut")}
        value={email}
        onPress={() => signOut.mutate()}
        isLoading={signOut.isPending}
      />
      {signOut.isError && (
        <Dialog
          title={t("settings.signOutOfflineTitle")}
          confirmLabel={t("settings.signOutAnyway")}
          isDestructive
          onConfirm={() => endSession().catch(showError)}
          onCancel={signOut.reset}
        >
          <Text>
            {unsentCount > 0
              ? t("settings.signOutUnsent", { count: unsentCount })
              : t("settings.signOutAllSent")}
          </Text>
        </Dialog>
      )}
    </>
  );
}
