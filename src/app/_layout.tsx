import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastProvider } from "@/src/lib/components/app/toast-provider";
import { SessionContext } from "@/src/lib/contexts/session-context";
import { useActiveColorScheme } from "@/src/lib/contexts/theme-context";
import { useStackOptions } from "@/src/lib/hooks/use-stack-options";
import { useStoredSession } from "@/src/lib/hooks/use-stored-session";

export { ErrorScreen as ErrorBoundary } from "@/src/lib/components/app/error-screen";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const colorScheme = useActiveColorScheme();
  return (
    <GestureHandlerRootView>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <ToastProvider>
        <SessionStack />
      </ToastProvider>
    </GestureHandlerRootView>
  );
}

function SessionStack() {
  const stackOptions = useStackOptions();
  const sessionControls = useStoredSession();
  const isLoaded = sessionControls !== undefined;

  useEffect(() => {
    if (isLoaded) {
      SplashScreen.hide();
    }
  }, [isLoaded]);

  if (!isLoaded) {
    return null;
  }

  const isSignedIn = sessionControls.session.status === "signedIn";
  return (
    <SessionContext value={sessionControls}>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </SessionContext>
  );
}
