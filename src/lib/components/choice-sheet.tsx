import { StyleSheet, View } from "react-native";

import type { ChoiceProps } from "./choice";
import { Icon } from "./icon";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props<Value extends string> = ChoiceProps<Value> & { onClose: () => void };

export function ChoiceSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            >
              <Text color={isSelected ? "accent" : "text"} isBold={isSelected}>
                {option.label}
              </Text>
              {isSelected && <Icon name="check" color="accent" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 16,
  },
});
