import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { Entry, Sense } from "@/src/lib/api/generated";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { getTranslationLanguage } from "@/src/lib/languages";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from "@/src/lib/themes";

/** Keeps part of the previous tab in view when the strip scrolls to the selected one. */
const SCROLL_INSET = 64;

type Props = { entry: Entry; selectedSense: Sense; onSelectSense: (sense: Sense) => void };

/** Every sense at a glance, each by its number and its first equivalent. */
export function SenseTabs({ entry, selectedSense, onSelectSense }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const translationLang = getTranslationLanguage(entry.lang, useLanguagePair());
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsBySenseIdRef = useRef(new Map<string, number>());

  function scrollToOffset(offset: number | undefined): void {
    if (offset !== undefined) {
      scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_INSET) });
    }
  }

  function recordOffset(sense: Sense, offset: number): void {
    offsetsBySenseIdRef.current.set(sense.id, offset);
    // A saved word opens at its saved sense, whose tab may be off screen.
    if (sense.id === selectedSense.id && offset > SCROLL_INSET) {
      scrollToOffset(offset);
    }
  }

  useEffect(
    () => scrollToOffset(offsetsBySenseIdRef.current.get(selectedSense.id)),
    [selectedSense.id],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      aria-label={t("entry.senses")}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {entry.senses.map((sense, index) => {
        const isSelected = sense.id === selectedSense.id;
        return (
          <Touchable
            key={sense.id}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelectSense(sense)}
            onLayout={({ nativeEvent }) => recordOffset(sense, nativeEvent.layout.x)}
            style={[styles.tab, { backgroundColor: isSelected ? palette.accent : palette.surface }]}
          >
            <Text color={isSelected ? "onAccent" : "text"}>
              {index + 1}.{" "}
              {sense.equivalents[translationLang][0] ?? t(`partsOfSpeech.${sense.pos}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_MARGIN, marginBottom: 10 },
  tabs: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
  tab: { justifyContent: "center", paddingHorizontal: 14, borderRadius: MIN_TOUCH_SIZE / 2 },
});
