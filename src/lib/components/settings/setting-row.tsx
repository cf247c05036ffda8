import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/src/lib/components/icon";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";

type Props = {
  icon: IconName;
  label: string;
  value?: string;
  onPress: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
};

export function SettingRow({ icon, label, value, onPress, isDestructive, isLoading }: Props) {
  const palette = usePalette();
  const color = isDestructive ? "negative" : undefined;
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}: ${value}`}
      onPress={onPress}
      disabled={isLoading}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <Text color={color}>{label}</Text>
        {value !== undefined && (
          <Text variant="caption" color="secondaryText">
            {value}
          </Text>
        )}
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={palette.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
