import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { BORDER_RADIUS, SCREEN_MARGIN } from "@/src/lib/themes";

import { Icon } from "./icon";
import { Text } from "./text";

export function OfflineBanner() {
  const { t } = useTranslation();
  const palette = usePalette();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: palette.cautionBackground }]}
    >
      <Icon name="offline" color="caution" size={18} />
      <Text variant="caption" color="caution">
        {t("sync.offlineBanner")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: BORDER_RADIUS,
  },
});
