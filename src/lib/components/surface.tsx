import { StyleSheet, View, type ViewProps } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { BORDER_RADIUS } from "@/src/lib/themes";

export function Surface({ style, ...viewProps }: ViewProps) {
  const palette = usePalette();
  return (
    <View {...viewProps} style={[styles.surface, { backgroundColor: palette.surface }, style]} />
  );
}

const styles = StyleSheet.create({
  surface: { gap: 12, padding: 16, borderRadius: BORDER_RADIUS },
});
