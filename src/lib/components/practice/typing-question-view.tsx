import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TextField } from "@/src/lib/components/text-field";
import {
  checkTypedAnswer,
  type TypingQuestion,
  type Verdict,
} from "@/src/lib/practice/typing-question";

import { AnswerFeedback } from "./answer-feedback";
import { QuestionPrompt } from "./question-prompt";
import type { QuestionViewProps } from "./question-view-props";

export function TypingQuestionView({
  question: { word },
  onComplete,
}: QuestionViewProps<TypingQuestion>) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState("");
  const [verdict, setVerdict] = useState<Verdict>();
  const checkAnswer = () => setVerdict(checkTypedAnswer(word, answer));

  return (
    <>
      <ScreenContent>
        <QuestionPrompt>
          <Text role="heading" variant="title" isCentered>
            {word.meaning}
          </Text>
          <Text color="secondaryText">{t(`partsOfSpeech.${word.sense.pos}`)}</Text>
        </QuestionPrompt>
        <TextField
          label={t(`practice.typing.labels.${word.entry.lang}`)}
          onChangeText={setAnswer}
          onSubmitEditing={checkAnswer}
          readOnly={verdict !== undefined}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="done"
        />
      </ScreenContent>
      {verdict ? (
        <AnswerFeedback word={word} verdict={verdict} onComplete={onComplete} />
      ) : (
        <ScreenFooter>
          <Button
            label={t(answer === "" ? "review.showAnswer" : "practice.check")}
            onPress={checkAnswer}
          />
        </ScreenFooter>
      )}
    </>
  );
}
