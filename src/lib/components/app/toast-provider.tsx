import { type PropsWithChildren, useEffect, useState } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { type Toast, ToastContext } from "@/src/lib/contexts/toast-context";
import { BORDER_RADIUS, SCREEN_MARGIN } from "@/src/lib/themes";

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and the rating buttons. */
const BOTTOM_OFFSET = 84;

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {/* Always mounted, because it hears only of a keyboard that opens after it. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  function runAction(): void {
    onDismiss();
    toast.action?.onPress();
  }

  return (
    <View
      role="alert"
      style={[
        styles.toast,
        { marginBottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: palette.toast },
      ]}
    >
      <Text color="onToast" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text color="toastAction" isBold>
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end", pointerEvents: "box-none" },
  toast: { marginHorizontal: SCREEN_MARGIN, flexDirection: "row", borderRadius: BORDER_RADIUS },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
  action: { justifyContent: "center", paddingHorizontal: 16 },
});
