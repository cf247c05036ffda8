import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/src/lib/themes";

import { Icon, type IconName } from "./icon";
import { LimitedTextScale, Text } from "./text";

type Props = { label: string; value: number; icon?: IconName; color?: ColorName };

export function Statistic({ label, value, icon, color }: Props) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.statistic}>
      <View style={styles.value}>
        {icon && <Icon name={icon} color="accent" />}
        <Text variant="title" color={color}>
          {value}
        </Text>
      </View>
      <Text variant="caption" color="secondaryText" isCentered>
        {label}
      </Text>
    </View>
  );
}

export function StatisticRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      <LimitedTextScale>{children}</LimitedTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  statistic: { flex: 1, alignItems: "center" },
  value: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
});
