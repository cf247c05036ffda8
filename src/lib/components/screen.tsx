import type { PropsWithChildren } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { type Edge, SafeAreaView } from "react-native-safe-area-context";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { SCREEN_MARGIN } from "@/src/lib/themes";

import { LimitedTextScale } from "./text";

type Props = PropsWithChildren<{ edges?: Edge[] }>;

/** The root of a screen. Keeps content clear of the system bars and the keyboard. */
export function Screen({ edges, children }: Props) {
  const palette = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.body }]}
    >
      <SafeAreaView edges={edges} style={styles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** The scrolling part of a screen. */
export function ScreenContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

/** Controls fixed to the bottom of a screen. */
export function ScreenFooter({ children }: PropsWithChildren) {
  return (
    <View style={styles.footer}>
      <LimitedTextScale>{children}</LimitedTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 12, padding: SCREEN_MARGIN },
  footer: { gap: 8, padding: SCREEN_MARGIN },
});
