import type { TFunction } from "i18next";
import { memo } from "react";
import { StyleSheet } from "react-native";

import type { CardState } from "@/src/lib/api/generated";
import { Text } from "@/src/lib/components/text";
import { usePalette } from "@/src/lib/contexts/theme-context";
import type { TextWord } from "@/src/lib/text-processing/text-words";
import { CARD_STATE_TINTS, type ColorName, MIN_TOUCH_SIZE } from "@/src/lib/themes";

import { CARD_STATE_SYMBOLS } from "./card-state-legend";

/** Prevents a line break between a word and its symbol. */
const WORD_JOINER = "\u2060";

type Props = {
  word: TextWord;
  cardState: CardState | undefined;
  isSelected: boolean;
  onPress: (word: TextWord) => void;
  /** Passed in, so that hundreds of words do not each subscribe to the language. */
  t: TFunction;
};

export const TappableWord = memo(function TappableWord({
  word,
  cardState,
  isSelected,
  onPress,
  t,
}: Props) {
  const palette = usePalette();
  const tint = cardState && CARD_STATE_TINTS[cardState];
  const color = isSelected ? "onAccent" : tint;
  const background: ColorName | undefined = isSelected ? "accent" : tint && `${tint}Background`;

  return (
    <Text
      role="link"
      aria-label={cardState && `${word.text}, ${t(`cardStates.${cardState}`)}`}
      color={color}
      onPress={() => onPress(word)}
      style={[readerStyles.text, background && { backgroundColor: palette[background] }]}
    >
      {word.text}
      {cardState && (
        <Text color={color} style={[readerStyles.text, readerStyles.symbol]}>
          {WORD_JOINER + CARD_STATE_SYMBOLS[cardState]}
        </Text>
      )}
    </Text>
  );
});

export const readerStyles = StyleSheet.create({
  text: { fontSize: 22, lineHeight: MIN_TOUCH_SIZE },
  symbol: { fontSize: 12 },
});
