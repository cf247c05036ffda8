import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";

/** `name` selects a tab's icon and its label. */
const TABS = [
  { routeName: "index", name: "home" },
  { routeName: "read", name: "read" },
  { routeName: "words", name: "words" },
  { routeName: "practice", name: "practice" },
  { routeName: "progress", name: "progress" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.separator };

  return (
    <View role="tablist" style={[styles.bar, colors, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, name }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "accent" : "secondaryText";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={name} color={color} size={26} />
            <Text
              color={color}
              isBold={isSelected}
              isCentered
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", paddingTop: 7, paddingBottom: 5 },
  label: { fontSize: 12, lineHeight: 17 },
});
