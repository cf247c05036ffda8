import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/src/lib/components/error-view";
import { PracticeRound } from "@/src/lib/components/practice/practice-round";
import { Screen } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { usePracticeQuestions } from "@/src/lib/hooks/use-practice-questions";
import type { PracticeMode } from "@/src/lib/practice/round";

export default function RoundRoute() {
  const { t } = useTranslation();
  const { mode } = useLocalSearchParams<{ mode: PracticeMode }>();
  const [roundNumber, setRoundNumber] = useState(1);
  const { data: questions, error } = usePracticeQuestions(mode, roundNumber);
  const startNextRound = () => setRoundNumber(roundNumber + 1);

  return (
    <Screen>
      <TopBar title={t(`practice.${mode}.title`)} />
      {questions && (
        <PracticeRound key={roundNumber} questions={questions} onPlayAgain={startNextRound} />
      )}
      {error && <ErrorView error={error} onRetry={startNextRound} />}
    </Screen>
  );
}
