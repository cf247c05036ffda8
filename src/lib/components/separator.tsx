import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";

export function Separator() {
  const palette = usePalette();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: palette.separator }} />;
}
