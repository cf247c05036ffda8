import { useMemo, useSyncExternalStore } from "react";

import type { Profile } from "@/src/lib/api/generated";
import { useAccount } from "@/src/lib/contexts/account-context";
import type { LanguagePair } from "@/src/lib/languages";

export function useProfile(): Profile {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => store.getSnapshot().profile);
}

export function useLanguagePair(): LanguagePair {
  const { nativeLang, targetLang } = useProfile();
  if (nativeLang === null || targetLang === null) {
    throw new Error("useLanguagePair requires a profile with nativeLang and targetLang.");
  }
  return useMemo(() => ({ nativeLang, targetLang }), [nativeLang, targetLang]);
}
