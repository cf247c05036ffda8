import { useState } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { BORDER_RADIUS } from "@/src/lib/themes";

import { type ChoiceProps, getSelectedLabel } from "./choice";
import { ChoiceSheet } from "./choice-sheet";
import { Icon } from "./icon";
import { Text, type TextVariant } from "./text";
import { Touchable } from "./touchable";

type Props<Value extends string> = ChoiceProps<Value> & {
  textVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
};

/** Shows the selected option, and opens the others in a bottom sheet. */
export function Dropdown<Value extends string>({ textVariant, style, ...choice }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = getSelectedLabel(choice);
  return (
    <>
      <Touchable
        aria-label={`${choice.label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, style]}
      >
        <Text variant={textVariant}>{selectedLabel}</Text>
        <Icon name="dropdown" />
      </Touchable>
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: BORDER_RADIUS,
  },
});
