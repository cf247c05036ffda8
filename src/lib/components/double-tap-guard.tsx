import { type PropsWithChildren, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores touches just after mounting, so that a double tap cannot hit the control that its first tap showed. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={isBlocking && styles.blocking}>{children}</View>;
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: "none" },
});
