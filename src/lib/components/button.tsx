import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { BORDER_RADIUS, type ColorName } from "@/src/lib/themes";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Variant = "primary" | "secondary" | "destructive" | "plain";

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onAccent", background: "accent" },
  secondary: { foreground: "accent", background: "accentBackground" },
  destructive: { foreground: "negative", background: "negativeBackground" },
  plain: { foreground: "accent" },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled,
  isLoading,
  style,
}: Props) {
  const palette = usePalette();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, background && { backgroundColor: palette[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} size={20} />}
      <Text color={foreground} isBold isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: BORDER_RADIUS,
  },
});
