import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";

import { type Services, ServicesContext, useServices } from "@/src/lib/contexts/services-context";
import { ThemeContext } from "@/src/lib/contexts/theme-context";
import { useThemePreference } from "@/src/lib/hooks/use-theme-preference";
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
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>{children}</ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

function ThemeProvider({ children }: PropsWithChildren) {
  const { themePreference } = useThemePreference();
  const { setNativeTheme } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = themePreference === "system" ? systemScheme : themePreference;
  useEffect(() => setNativeTheme(themePreference), [setNativeTheme, themePreference]);
  return <ThemeContext value={colorScheme}>{children}</ThemeContext>;
}
