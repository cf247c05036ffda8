import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnnouncedText } from "@/src/lib/components/announced-text";
import { Button } from "@/src/lib/components/button";
import { Icon } from "@/src/lib/components/icon";
import { ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { LimitedTextScale, Text } from "@/src/lib/components/text";
import {
  hasWrongPair,
  INITIAL_MATCHING_STATE,
  type MatchingColumn,
  type MatchingQuestion,
  selectMatchingOption,
} from "@/src/lib/practice/matching-question";
import type { StudyWord } from "@/src/lib/study-word";

import { AnswerOption } from "./answer-option";
import type { QuestionViewProps } from "./question-view-props";

export function MatchingQuestionView({
  question,
  onComplete,
}: QuestionViewProps<MatchingQuestion>) {
  const { t } = useTranslation();
  const [state, setState] = useState(INITIAL_MATCHING_STATE);
  const isWrong = hasWrongPair(state);

  function renderOption(column: MatchingColumn, word: StudyWord) {
    const isMatched = state.matchedWords.includes(word);
    const isSelected = state.selection[column] === word;
    const selectionTint = isWrong ? "negative" : "accent";
    return (
      <AnswerOption
        role="radio"
        aria-checked={isSelected}
        disabled={isMatched}
        tint={isSelected ? selectionTint : undefined}
        onPress={() => setState(selectMatchingOption(state, column, word))}
        style={styles.option}
      >
        {isMatched && <Icon name="check" color="positive" size={18} />}
        <LimitedTextScale>
          <Text variant={column === "word" ? "large" : "body"} isCentered>
            {column === "word" ? word.entry.headword : word.meaning}
          </Text>
        </LimitedTextScale>
      </AnswerOption>
    );
  }

  return (
    <>
      <ScreenContent>
        <AnnouncedText color={isWrong ? "negative" : "secondaryText"} isCentered>
          {t(isWrong ? "practice.matching.wrongPair" : "practice.matching.instruction")}
        </AnnouncedText>
        {question.words.map((word, index) => (
          <View key={word.entry.id} style={styles.row}>
            {renderOption("word", word)}
            {renderOption("meaning", question.meaningOrder[index] ?? word)}
          </View>
        ))}
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t("practice.continue")}
          onPress={() => onComplete(state.missedWords)}
          isDisabled={state.matchedWords.length < question.words.length}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", gap: 8 },
  option: { flex: 1, flexDirection: "row", gap: 4, paddingHorizontal: 8 },
});
