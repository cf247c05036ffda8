import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenContent } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { getTranslationLanguage } from "@/src/lib/languages";
import type { ClozeQuestion } from "@/src/lib/practice/cloze-question";
import type { StudyWord } from "@/src/lib/study-word";
import type { Tint } from "@/src/lib/themes";

import { AnswerFeedback } from "./answer-feedback";
import { AnswerOption } from "./answer-option";
import { QuestionPrompt } from "./question-prompt";
import type { QuestionViewProps } from "./question-view-props";

const BLANK = "____";

export function ClozeQuestionView({ question, onComplete }: QuestionViewProps<ClozeQuestion>) {
  const { word, example, textParts, options } = question;
  const translationLang = getTranslationLanguage(word.entry.lang, useLanguagePair());
  const [chosenWord, setChosenWord] = useState<StudyWord>();

  function getTint(option: StudyWord): Tint | undefined {
    if (chosenWord && option === word) {
      return "positive";
    }
    return option === chosenWord ? "negative" : undefined;
  }

  return (
    <>
      <ScreenContent>
        <QuestionPrompt>
          <Text role="heading" variant="title" isCentered>
            {chosenWord ? example.text : textParts.join(BLANK)}
          </Text>
          <Text color="secondaryText" isCentered>
            {example.translations[translationLang]}
          </Text>
        </QuestionPrompt>
        <View style={styles.options}>
          {options.map((option) => (
            <AnswerOption
              key={option.entry.id}
              tint={getTint(option)}
              onPress={() => setChosenWord(chosenWord ?? option)}
              style={styles.option}
            >
              <Text variant="large" isCentered>
                {option.entry.headword}
              </Text>
            </AnswerOption>
          ))}
        </View>
      </ScreenContent>
      {chosenWord && (
        <AnswerFeedback
          word={word}
          verdict={chosenWord === word ? "correct" : "wrong"}
          onComplete={onComplete}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  option: { flexGrow: 1, flexBasis: "40%", paddingHorizontal: 8 },
});
