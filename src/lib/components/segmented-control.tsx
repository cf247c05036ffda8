import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { BORDER_RADIUS } from "@/src/lib/themes";

import type { ChoiceProps } from "./choice";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** A choice among a few short options, all visible at once. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected
                ? { backgroundColor: palette.accentBackground, borderColor: palette.accent }
                : { backgroundColor: palette.surface, borderColor: palette.separator },
            ]}
          >
            <Text
              color={isSelected ? "accent" : "text"}
              isBold={isSelected}
              isCentered
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
  },
  label: { fontSize: 14 },
});
