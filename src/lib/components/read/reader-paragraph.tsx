import { Fragment, memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { CardState, Language } from "@/src/lib/api/generated";
import { Text } from "@/src/lib/components/text";
import {
  type CardStateIndex,
  findCardState,
  type WrittenWord,
} from "@/src/lib/data/card-state-index";
import { normalizeText } from "@/src/lib/text-processing/query-keys";
import { listTextWords, type TextWord } from "@/src/lib/text-processing/text-words";
import { getEndIndex, type Segment } from "@/src/lib/text-processing/tokenize-text";

import { readerStyles, TappableWord } from "./tappable-word";

type ParagraphContent = {
  leadingText: string;
  words: (TextWord & WrittenWord & { trailingText: string })[];
};

type SelectionProps = {
  /** The `startIndex` of the selected word in the whole text. */
  selectedIndex: number | undefined;
  onPressWord: (word: TextWord) => void;
};

type Props = SelectionProps & {
  paragraph: Segment;
  lang: Language;
  cardStateIndex: CardStateIndex;
};

/** Segments its own text, so that only visible paragraphs are ever segmented. */
export function ReaderParagraph({ paragraph, lang, cardStateIndex, ...selectionProps }: Props) {
  const content = useMemo(() => splitAroundWords(paragraph, lang), [paragraph, lang]);
  const cardStates = useMemo(
    () => content.words.map((word) => findCardState(cardStateIndex, word)),
    [content, cardStateIndex],
  );
  return <ParagraphText content={content} cardStates={cardStates} {...selectionProps} />;
}

type TextProps = SelectionProps & {
  content: ParagraphContent;
  cardStates: (CardState | undefined)[];
};

const ParagraphText = memo(function ParagraphText({
  content,
  cardStates,
  selectedIndex,
  onPressWord,
}: TextProps) {
  const { t } = useTranslation();
  return (
    <Text testID="paragraph" style={[readerStyles.text, styles.paragraph]}>
      {content.leadingText}
      {content.words.map((word, index) => (
        <Fragment key={index}>
          <TappableWord
            word={word}
            cardState={cardStates[index]}
            isSelected={word.startIndex === selectedIndex}
            onPress={onPressWord}
            t={t}
          />
          {word.trailingText}
        </Fragment>
      ))}
    </Text>
  );
}, areTextPropsEqual);

/** Compares `cardStates` by value, so that saving a word renders only the paragraphs that have it. */
function areTextPropsEqual(props: TextProps, nextProps: TextProps): boolean {
  return (
    props.content === nextProps.content &&
    props.selectedIndex === nextProps.selectedIndex &&
    props.onPressWord === nextProps.onPressWord &&
    props.cardStates.every((state, index) => state === nextProps.cardStates[index])
  );
}

function splitAroundWords({ text, startIndex }: Segment, lang: Language): ParagraphContent {
  const words = listTextWords(text, lang);
  return {
    leadingText: text.slice(0, words[0]?.startIndex),
    words: words.map((word, index) => ({
      ...word,
      key: normalizeText(word.text),
      startIndex: startIndex + word.startIndex,
      trailingText: text.slice(getEndIndex(word), words[index + 1]?.startIndex),
    })),
  };
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: 16, paddingVertical: 8 },
});
