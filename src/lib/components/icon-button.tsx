import { StyleSheet } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { type ColorName, MIN_TOUCH_SIZE } from "@/src/lib/themes";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  icon: IconName;
  label: string;
  /** Undefined disables the button. */
  onPress: (() => void) | undefined;
  color?: ColorName;
  background?: ColorName;
};

export function IconButton({ icon, label, onPress, color, background }: Props) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={onPress === undefined}
      style={[styles.button, background && { backgroundColor: palette[background] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
