import type { Profile } from "@/src/lib/api/generated";
import type { Account } from "@/src/lib/data/open-account";

import { createRequiredContext } from "./create-required-context";

export type Session =
  | { status: "signedOut" }
  /** The server refused the token. The account's data stays on the device for its next sign-in. */
  | { status: "expired"; email: string }
  | { status: "signedIn"; account: Account };

export type SessionControls = {
  session: Session;
  startSession: (profile: Profile, token: string) => Promise<void>;
  /** Removes the token and all of the account's data from the device. */
  endSession: () => Promise<void>;
};

export const [SessionContext, useSession] =
  createRequiredContext<SessionControls>("SessionContext");
