import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { type Services, ServicesContext } from "@/src/lib/contexts/services-context";
import { createI18n } from "@/src/lib/i18n";
import { connectQueryManagers, createQueryClient } from "@/src/lib/query-client";

type Props = PropsWithChildren<{ services: Services }>;

/** The contexts above the router, which the error screen can rely on too. */
export function AppProviders({ services, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(() => createI18n(services.localeProvider.listLanguageCodes()));

  useEffect(() => connectQueryManagers(services.networkMonitor), [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
