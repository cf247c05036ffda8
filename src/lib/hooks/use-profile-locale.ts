import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/src/lib/contexts/account-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { logBackgroundError } from "@/src/lib/log-background-error";

import { useProfile } from "./use-profile";

/** Keeps the interface in the profile's language, and the profile in the device's time zone. */
export function useProfileLocale(): void {
  const { i18n } = useTranslation();
  const { localeProvider } = useServices();
  const { store } = useAccount();
  const { uiLang } = useProfile();

  useEffect(() => {
    if (i18n.language !== uiLang) {
      void i18n.changeLanguage(uiLang);
    }
  }, [i18n, uiLang]);

  // Runs on foreground only. Run on each pull, two devices in different zones would alternate for ever.
  useEffect(() => {
    function updateTimeZone(): void {
      const timezone = localeProvider.getTimeZone();
      if (focusManager.isFocused() && timezone !== store.getSnapshot().profile.timezone) {
        store
          .enqueueChange({ type: "updateProfile", fields: { timezone } })
          .catch(logBackgroundError);
      }
    }
    updateTimeZone();
    return focusManager.subscribe(updateTimeZone);
  }, [localeProvider, store]);
}
