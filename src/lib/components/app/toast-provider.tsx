import { type PropsWithChildren, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { type Toast, ToastContext } from "@/src/lib/contexts/toast-context";
import { BORDER_RADIUS, SCREEN_MARGIN, TOP_BAR_HEIGHT } from "@/src/lib/themes";

const TOAST_DURATION_MS = 5000;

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
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Sits at the top, where neither the keyboard nor the controls under the thumb cover it. */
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
      style={[styles.toast, { top: insets.top + TOP_BAR_HEIGHT, backgroundColor: palette.toast }]}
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
  toast: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: "row",
    borderRadius: BORDER_RADIUS,
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
  action: { justifyContent: "center", paddingHorizontal: 16 },
});
