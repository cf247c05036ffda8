import type { StudyWord } from "@/src/lib/study-word";

export type QuestionViewProps<QuestionType> = {
  question: QuestionType;
  onComplete: (missedWords: StudyWord[]) => void;
};
