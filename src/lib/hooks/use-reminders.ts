import { focusManager } from "@tanstack/react-query";
import { router } from "expo-router";
import debounce from "lodash.debounce";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/src/lib/contexts/account-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { logBackgroundError } from "@/src/lib/log-background-error";

import { readClock } from "./use-clock";

/** Keeps planning out of the frame that handles a rating. */
const PLAN_DELAY_MS = 500;

/** Plans reminders after every change to the account, and opens Review when one is tapped. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { localeProvider, pushGateway } = useServices();
  const { store, reminderScheduler } = useAccount();

  const getTexts = useEffectEvent(() => ({
    title: t("reminders.notificationTitle"),
    body: t("reminders.notificationBody"),
    channelName: t("reminders.title"),
  }));

  useEffect(() => {
    function updateReminders(): void {
      reminderScheduler
        .updateReminders(getTexts(), () => readClock(localeProvider))
        .catch(logBackgroundError);
    }
    const requestUpdate = debounce(updateReminders, PLAN_DELAY_MS, { maxWait: PLAN_DELAY_MS });

    requestUpdate();
    const unsubscribeFromStore = store.subscribe(requestUpdate);
    // Timers stop in the background, and the permission or the time zone may change there.
    const unsubscribeFromForeground = focusManager.subscribe(() => {
      requestUpdate();
      requestUpdate.flush();
    });

    return () => {
      unsubscribeFromStore();
      unsubscribeFromForeground();
      requestUpdate.cancel();
    };
  }, [localeProvider, reminderScheduler, store]);

  useEffect(() => pushGateway.subscribeToTaps(() => router.navigate("/review")), [pushGateway]);
}
