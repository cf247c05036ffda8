import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { ScreenContent } from "@/src/lib/components/screen";
import { StatusView } from "@/src/lib/components/status-view";
import { useServices } from "@/src/lib/contexts/services-context";
import { useShowError } from "@/src/lib/hooks/use-error-message";

type Props = { canAskAgain: boolean; onAskAgain: () => void };

export function CameraDeniedView({ canAskAgain, onAskAgain }: Props) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const showError = useShowError();
  return (
    <ScreenContent>
      <StatusView icon="camera" title={t("photo.deniedTitle")} message={t("photo.deniedMessage")}>
        {canAskAgain && <Button label={t("photo.allowCamera")} onPress={onAskAgain} />}
        <Button
          variant={canAskAgain ? "plain" : "primary"}
          label={t("photo.openSettings")}
          onPress={() => void openSystemSettings().catch(showError)}
        />
      </StatusView>
    </ScreenContent>
  );
}
