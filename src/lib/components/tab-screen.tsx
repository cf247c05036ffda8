import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TOP_BAR_HEIGHT } from "@/src/lib/themes";

import { IconButton } from "./icon-button";
import { LanguagePairDropdown } from "./language-pair-dropdown";
import { OfflineBanner } from "./offline-banner";
import { Screen } from "./screen";
import { LimitedTextScale } from "./text";

/** The root of a tab. The tab bar below it takes the bottom inset. */
export function TabScreen({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <Screen edges={["top", "left", "right"]}>
      <LimitedTextScale>
        <View style={styles.bar}>
          <LanguagePairDropdown />
          <IconButton
            icon="settings"
            color="text"
            label={t("settings.title")}
            onPress={() => router.navigate("/settings")}
          />
        </View>
        <OfflineBanner />
      </LimitedTextScale>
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
