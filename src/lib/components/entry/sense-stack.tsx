import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entry, Sense } from "@/src/lib/api/generated";
import { AnnouncedText } from "@/src/lib/components/announced-text";
import { MoreExamplesButton } from "@/src/lib/components/generation/more-examples-button";
import { IconButton } from "@/src/lib/components/icon-button";
import { Surface } from "@/src/lib/components/surface";
import { SwipeableView } from "@/src/lib/components/swipeable-view";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { BORDER_RADIUS } from "@/src/lib/themes";

import { ExampleList } from "./example-list";
import { SenseMeaning } from "./sense-meaning";
import { SenseTabs } from "./sense-tabs";

type Props = { entry: Entry; sense: Sense; onSelectSense: (sense: Sense) => void };

/** One sense card at a time. A swipe, the arrows and the tabs all move between the senses. */
export function SenseStack({ entry, sense, onSelectSense }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const senseIndex = entry.senses.indexOf(sense);
  const hasSeveralSenses = entry.senses.length > 1;

  const previousSense = entry.senses[senseIndex - 1];
  const nextSense = entry.senses[senseIndex + 1];
  const showPreviousSense = previousSense && (() => onSelectSense(previousSense));
  const showNextSense = nextSense && (() => onSelectSense(nextSense));

  return (
    <View>
      {hasSeveralSenses && (
        <SenseTabs entry={entry} selectedSense={sense} onSelectSense={onSelectSense} />
      )}
      <SwipeableView
        testID="sense-card"
        onSwipeLeft={showNextSense}
        onSwipeRight={showPreviousSense}
      >
        <Surface>
          {hasSeveralSenses && (
            <View style={styles.pager}>
              <AnnouncedText variant="caption" color="secondaryText" isBold style={styles.position}>
                {t("entry.sensePosition", { position: senseIndex + 1, total: entry.senses.length })}
              </AnnouncedText>
              <IconButton
                icon="previous"
                label={t("entry.previousSense")}
                onPress={showPreviousSense}
              />
              <IconButton icon="next" label={t("entry.nextSense")} onPress={showNextSense} />
            </View>
          )}
          <SenseMeaning entry={entry} sense={sense} />
          <ExampleList entry={entry} examples={sense.examples} />
          <MoreExamplesButton key={sense.id} entryId={entry.id} senseId={sense.id} />
        </Surface>
      </SwipeableView>
      {nextSense && <View style={[styles.nextCardEdge, { backgroundColor: palette.separator }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", marginVertical: -12, marginRight: -12 },
  position: { flex: 1 },
  nextCardEdge: {
    height: 6,
    marginHorizontal: 10,
    borderBottomLeftRadius: BORDER_RADIUS,
    borderBottomRightRadius: BORDER_RADIUS,
  },
});
