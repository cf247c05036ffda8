import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { TOP_BAR_HEIGHT } from "@/src/lib/themes";

import { LanguagePairDropdown } from "./language-pair-dropdown";
import { OfflineBanner } from "./offline-banner";
import { Screen } from "./screen";

/** The root of a tab. The tab bar below it takes the bottom inset. */
export function TabScreen({ children }: PropsWithChildren) {
  return (
    <Screen edges={["top", "left", "right"]}>
      <View style={styles.bar}>
        <LanguagePairDropdown />
      </View>
      <OfflineBanner />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 4,
  },
});
