import type { Account } from "@/src/lib/data/open-account";

import { createRequiredContext } from "./create-required-context";

export const [AccountContext, useAccount] = createRequiredContext<Account>("AccountContext");
