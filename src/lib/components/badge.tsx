import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import type { Tint } from "@/src/lib/themes";

import { Text } from "./text";

type Props = { label: string; tint: Tint };

export function Badge({ label, tint }: Props) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${tint}Background`] }]}>
      <Text variant="caption" color={tint} isBold>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 4 },
});
