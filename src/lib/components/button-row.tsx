import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

/** Buttons that share the width of a row, and stack when large text leaves no room. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  cell: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
});
