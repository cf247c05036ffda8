import { Stack } from "expo-router";

import { AccountProviders } from "@/src/lib/components/app/account-providers";
import { OnboardingScreen } from "@/src/lib/components/sign-in/onboarding-screen";
import { useSession } from "@/src/lib/contexts/session-context";
import { useProfile } from "@/src/lib/hooks/use-profile";
import { useStackOptions } from "@/src/lib/hooks/use-stack-options";

export const unstable_settings = { anchor: "(tabs)" };

export default function AccountLayout() {
  const { session } = useSession();
  if (session.status !== "signedIn") {
    return null;
  }
  return (
    <AccountProviders account={session.account}>
      <AccountStack />
    </AccountProviders>
  );
}

/** Every route needs the language pair, so onboarding replaces them all until it is chosen. */
function AccountStack() {
  const stackOptions = useStackOptions();
  const hasLanguagePair = useProfile().targetLang !== null;
  return hasLanguagePair ? <Stack screenOptions={stackOptions} /> : <OnboardingScreen />;
}
