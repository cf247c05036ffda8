import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/lib/components/badge";
import { Icon } from "@/src/lib/components/icon";
import { SwipeableView } from "@/src/lib/components/swipeable-view";
import { Text } from "@/src/lib/components/text";
import { WordRow } from "@/src/lib/components/word-row";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { describeEntry } from "@/src/lib/data/entry-summary";
import type { ListedWord } from "@/src/lib/data/list-saved-words";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { useSavedWordActions } from "@/src/lib/hooks/use-saved-word-actions";
import { openEntry } from "@/src/lib/navigation";
import { CARD_STATE_TINTS } from "@/src/lib/themes";

type Props = ListedWord & { dueLabel: string };

export const SavedWordRow = memo(function SavedWordRow({ word, summary, dueLabel }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const pair = useLanguagePair();
  const { deleteWord } = useSavedWordActions();
  const { state } = word.card;

  return (
    <View>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.deleteHint,
          { backgroundColor: palette.negativeBackground },
        ]}
      >
        <Icon name="delete" color="negative" />
      </View>
      <SwipeableView testID={`word-${summary.headword}`} onSwipeLeft={() => deleteWord(summary)}>
        <WordRow
          word={describeEntry(summary, pair, word.senseId)}
          onPress={() => openEntry(summary.id)}
          accessibilityActions={[{ name: "delete", label: t("words.delete") }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" && deleteWord(summary)
          }
          trailing={
            <View style={styles.status}>
              <Badge label={t(`cardStates.${state}`)} tint={CARD_STATE_TINTS[state]} />
              <Text variant="caption" color="secondaryText" style={styles.dueLabel}>
                {dueLabel}
              </Text>
            </View>
          }
        />
      </SwipeableView>
    </View>
  );
});

const styles = StyleSheet.create({
  deleteHint: { alignItems: "flex-end", justifyContent: "center", paddingRight: 24 },
  status: { maxWidth: "45%", alignItems: "flex-end", gap: 4 },
  dueLabel: { textAlign: "right" },
});
