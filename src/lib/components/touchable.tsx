import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { MIN_TOUCH_SIZE } from "@/src/lib/themes";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a minimum touch size, a role, and pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }: Props) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: palette.ripple, foreground: true }}
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, overflow: "hidden" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
