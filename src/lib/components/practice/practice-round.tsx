import { useState } from "react";
import { useTranslation } from "react-i18next";

import { StatusView } from "@/src/lib/components/status-view";
import { StepProgress } from "@/src/lib/components/step-progress";
import { listAskedWords, type Question } from "@/src/lib/practice/round";
import type { StudyWord } from "@/src/lib/study-word";

import { ClozeQuestionView } from "./cloze-question-view";
import { MatchingQuestionView } from "./matching-question-view";
import { PracticeResult } from "./practice-result";
import type { QuestionViewProps } from "./question-view-props";
import { ToneQuestionView } from "./tone-question-view";
import { TypingQuestionView } from "./typing-question-view";

type Props = { questions: Question[]; onPlayAgain: () => void };

export function PracticeRound({ questions, onPlayAgain }: Props) {
  const { t } = useTranslation();
  const [missedWordsByQuestion, setMissedWordsByQuestion] = useState<StudyWord[][]>([]);
  const questionIndex = missedWordsByQuestion.length;
  const question = questions[questionIndex];

  if (questions.length === 0) {
    return (
      <StatusView
        title={t("practice.noQuestionsTitle")}
        message={t("practice.noQuestionsMessage")}
      />
    );
  }
  if (question === undefined) {
    return (
      <PracticeResult
        wordCount={listAskedWords(questions).length}
        missedWords={missedWordsByQuestion.flat()}
        onPlayAgain={onPlayAgain}
      />
    );
  }
  return (
    <>
      <StepProgress completedCount={questionIndex} totalCount={questions.length} />
      <QuestionView
        key={questionIndex}
        question={question}
        onComplete={(missedWords) =>
          setMissedWordsByQuestion([...missedWordsByQuestion, missedWords])
        }
      />
    </>
  );
}

function QuestionView({ question, onComplete }: QuestionViewProps<Question>) {
  switch (question.mode) {
    case "tones":
      return <ToneQuestionView question={question} onComplete={onComplete} />;
    case "typing":
      return <TypingQuestionView question={question} onComplete={onComplete} />;
    case "cloze":
      return <ClozeQuestionView question={question} onComplete={onComplete} />;
    case "matching":
      return <MatchingQuestionView question={question} onComplete={onComplete} />;
  }
}
