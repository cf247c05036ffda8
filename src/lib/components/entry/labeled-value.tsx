import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";

type Props = { label: string; value: string };

export function LabeledValue({ label, value }: Props) {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
});
