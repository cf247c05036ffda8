import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { navigateBack } from "@/src/lib/navigation";
import { TOP_BAR_HEIGHT } from "@/src/lib/themes";

import { IconButton } from "./icon-button";
import { LimitedTextScale, Text } from "./text";

type Props = PropsWithChildren<{ title?: string; onBack?: () => void }>;

/** The bar of a stacked screen. `children` are the actions on its right. */
export function TopBar({ title, onBack = navigateBack, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="back" color="text" label={t("common.back")} onPress={onBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <LimitedTextScale>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
          </LimitedTextScale>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 4,
  },
  title: { flex: 1 },
});
