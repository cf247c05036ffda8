import { Fragment, memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Language } from "@/src/lib/api/generated";
import { Text } from "@/src/lib/components/text";
import type { CardStateFinder } from "@/src/lib/hooks/use-card-state-finder";
import { listTextWords, type TextWord } from "@/src/lib/text-processing/text-words";
import { getEndIndex, type Segment } from "@/src/lib/text-processing/tokenize-text";

import { readerStyles, TappableWord } from "./tappable-word";

type Props = {
  paragraph: Segment;
  lang: Language;
  /** The `startIndex` of the selected word in the whole text. */
  selectedIndex: number | undefined;
  findCardState: CardStateFinder;
  onPressWord: (word: TextWord) => void;
};

/** Segments its own text, so that only visible paragraphs are ever segmented. */
export const ReaderParagraph = memo(function ReaderParagraph({
  paragraph,
  lang,
  selectedIndex,
  findCardState,
  onPressWord,
}: Props) {
  const { t } = useTranslation();
  const { leadingText, items } = useMemo(
    () => splitAroundWords(paragraph, lang),
    [paragraph, lang],
  );

  return (
    <Text testID="paragraph" style={[readerStyles.text, styles.paragraph]}>
      {leadingText}
      {items.map(({ word, trailingText }, index) => {
        const cardState = findCardState(word);
        return (
          <Fragment key={index}>
            <TappableWord
              word={word}
              cardState={cardState}
              label={cardState && `${word.text}, ${t(`cardStates.${cardState}`)}`}
              isSelected={word.startIndex === selectedIndex}
              onPress={onPressWord}
            />
            {trailingText}
          </Fragment>
        );
      })}
    </Text>
  );
});

function splitAroundWords(
  { text, startIndex }: Segment,
  lang: Language,
): { leadingText: string; items: { word: TextWord; trailingText: string }[] } {
  const words = listTextWords(text, lang);
  return {
    leadingText: text.slice(0, words[0]?.startIndex),
    items: words.map((word, index) => ({
      word: { ...word, startIndex: startIndex + word.startIndex },
      trailingText: text.slice(getEndIndex(word), words[index + 1]?.startIndex),
    })),
  };
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: 16, paddingVertical: 8 },
});
