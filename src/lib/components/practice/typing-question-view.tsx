import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TextField } from "@/src/lib/components/text-field";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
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
  const { nativeLang } = useLanguagePair();
  const definition = word.sense.definitions[nativeLang];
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
          {/* The definition and the length tell apart words with the same equivalents (忘, 忘记). */}
          {word.entry.lang !== nativeLang && definition !== word.meaning && (
            <Text isCentered>{definition}</Text>
          )}
          <Text color="secondaryText" isCentered>
            {t(`partsOfSpeech.${word.sense.pos}`)} ·{" "}
            {t("practice.typing.length", { count: word.entry.headword.replaceAll(" ", "").length })}
          </Text>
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
