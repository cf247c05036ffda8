import { focusManager } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useAccount } from "@/src/lib/contexts/account-context";
import { useServices } from "@/src/lib/contexts/services-context";
import type { LocaleProvider } from "@/src/lib/device/types";
import type { Clock } from "@/src/lib/scheduling/local-date";

const TICK_INTERVAL_MS = 10_000;

export function readClock(localeProvider: LocaleProvider): Clock {
  return { now: new Date(), timeZone: localeProvider.getTimeZone() };
}

/** Returns the current time, so that due counts and "today" move on while a screen stays open. */
export function useClock(): Clock {
  const { localeProvider } = useServices();
  const { store } = useAccount();
  const [clock, setClock] = useState(() => readClock(localeProvider));

  useFocusEffect(
    useCallback(() => {
      const updateClock = () => setClock(readClock(localeProvider));
      updateClock();
      const timer = setInterval(updateClock, TICK_INTERVAL_MS);
      const unsubscribeFromForeground = focusManager.subscribe(updateClock);
      // A word saved between two ticks is due at once.
      const unsubscribeFromStore = store.subscribe(updateClock);
      return () => {
        clearInterval(timer);
        unsubscribeFromForeground();
        unsubscribeFromStore();
      };
    }, [localeProvider, store]),
  );

  return clock;
}
