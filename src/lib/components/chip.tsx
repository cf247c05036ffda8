import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { MIN_TOUCH_SIZE, type Tint } from "@/src/lib/themes";

import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = { label: string; onPress: () => void; tint?: Tint; isBold?: boolean };

export function Chip({ label, onPress, tint, isBold }: Props) {
  const palette = usePalette();
  const backgroundColor = tint ? palette[`${tint}Background`] : palette.inset;
  return (
    <Touchable onPress={onPress} style={[styles.chip, { backgroundColor }]}>
      <Text color={tint} isBold={isBold} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
