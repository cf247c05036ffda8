import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { Screen, ScreenContent } from "@/src/lib/components/screen";
import { StatusView } from "@/src/lib/components/status-view";

/** Shown in place of a crash. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reset: resetQueryErrors } = useQueryErrorResetBoundary();

  useEffect(() => SplashScreen.hide(), []);

  function reloadScreens(): void {
    resetQueryErrors();
    void retry();
  }

  return (
    <Screen>
      <ScreenContent>
        <StatusView icon="error" title={t("app.crashTitle")} message={t("app.crashMessage")}>
          <Button label={t("common.retry")} onPress={reloadScreens} />
        </StatusView>
      </ScreenContent>
    </Screen>
  );
}
