import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";
import type { PracticeMode } from "@/src/lib/practice/round";
import { BORDER_RADIUS } from "@/src/lib/themes";

/** Above this font scale a word no longer fits half of a small screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

type Props = { mode: PracticeMode; requiredWordCount: number };

export function ModeTile({ mode, requiredWordCount }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? "100%" : "40%";
  const tileStyle = [styles.tile, { flexBasis, backgroundColor: palette.surface } as const];
  const isLocked = requiredWordCount > 0;

  const content = (
    <>
      <View
        style={[
          styles.icon,
          { backgroundColor: isLocked ? palette.inset : palette.accentBackground },
        ]}
      >
        <Icon
          name={isLocked ? "locked" : mode}
          color={isLocked ? "secondaryText" : "accent"}
          size={32}
        />
      </View>
      <Text variant="heading" isCentered>
        {t(`practice.${mode}.title`)}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {isLocked
          ? t(`practice.${mode}.requirement`, { count: requiredWordCount })
          : t(`practice.${mode}.instruction`)}
      </Text>
    </>
  );

  return isLocked ? (
    <View accessible style={tileStyle}>
      {content}
    </View>
  ) : (
    <Touchable onPress={() => router.navigate(`/round/${mode}`)} style={tileStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 20,
    borderRadius: BORDER_RADIUS,
  },
  icon: { marginBottom: 4, padding: 14, borderRadius: 30 },
});
