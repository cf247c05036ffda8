import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Profile } from "@/src/lib/api/generated";
import { useServices } from "@/src/lib/contexts/services-context";
import type { Session, SessionControls } from "@/src/lib/contexts/session-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { AccountStore } from "@/src/lib/data/account-store";
import { type Account, openAccount } from "@/src/lib/data/open-account";
import { SessionStorage } from "@/src/lib/data/session-storage";
import { logBackgroundError } from "@/src/lib/log-background-error";
import { DEVICE_QUERY_OPTIONS } from "@/src/lib/query-client";

const SESSION_QUERY_KEY = ["session"];

/** Loads the session from the device; undefined until then. Screens read it through `useSession`. */
export function useStoredSession(): SessionControls | undefined {
  const { i18n } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const queryClient = useQueryClient();
  const sessionStorage = new SessionStorage(services.storage, services.tokenStore);

  const { data: session } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: SESSION_QUERY_KEY,
    queryFn: loadSession,
    throwOnError: true,
  });

  function setSession(newSession: Session): void {
    queryClient.setQueryData(SESSION_QUERY_KEY, newSession);
  }

  async function loadSession(): Promise<Session> {
    const storedSession = await sessionStorage.readSession();
    if (storedSession === null) {
      return { status: "signedOut" };
    }
    const { profile, token } = storedSession;
    return token === null
      ? { status: "expired", email: profile.email }
      : openSession(profile, token);
  }

  async function openSession(profile: Profile, token: string): Promise<Session> {
    const account: Account = await openAccount({
      services,
      profile,
      token,
      onUnauthorized: () => expireSession(account, profile.email),
      onChangesRejected: (count) => showToast({ message: i18n.t("sync.rejected", { count }) }),
    });
    await i18n.changeLanguage(account.store.getSnapshot().profile.uiLang);
    return { status: "signedIn", account };
  }

  function expireSession(account: Account, email: string): void {
    const currentSession = queryClient.getQueryData<Session>(SESSION_QUERY_KEY);
    // A late reply to an earlier session's request must not end the current one.
    if (currentSession?.status === "signedIn" && currentSession.account === account) {
      setSession({ status: "expired", email });
      // The account may have been deleted on another device.
      account.reminderScheduler.destroy().catch(logBackgroundError);
      sessionStorage.expireSession().catch(logBackgroundError);
    }
  }

  async function startSession(profile: Profile, token: string): Promise<void> {
    const previousProfile = (await sessionStorage.readSession())?.profile;
    // The same address with another id means that the previous account was deleted.
    if (previousProfile?.email === profile.email && previousProfile.id !== profile.id) {
      await (await AccountStore.load(services.storage, previousProfile)).destroy();
    }
    await sessionStorage.writeSession(profile, token);
    setSession(await openSession(profile, token));
  }

  async function endSession(): Promise<void> {
    if (session?.status === "signedIn") {
      await session.account.reminderScheduler.destroy();
      await session.account.store.destroy();
    }
    await sessionStorage.removeSession();
    setSession({ status: "signedOut" });
    services.fileGateway.deleteCachedFiles();
  }

  return session && { session, startSession, endSession };
}
