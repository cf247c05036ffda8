import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { RowGroup } from "@/src/lib/components/row-group";
import { ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { StatusView } from "@/src/lib/components/status-view";
import { WordRow } from "@/src/lib/components/word-row";
import { navigateBack, openEntry } from "@/src/lib/navigation";
import type { StudyWord } from "@/src/lib/study-word";

type Props = { wordCount: number; missedWords: StudyWord[]; onPlayAgain: () => void };

export function PracticeResult({ wordCount, missedWords, onPlayAgain }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenContent>
        <StatusView
          title={t("practice.score", { correctCount: wordCount - missedWords.length, wordCount })}
        />
        {missedWords.length > 0 && (
          <RowGroup title={t("practice.missedWords")}>
            {missedWords.map(({ entry, reading, meaning }) => (
              <WordRow
                key={entry.id}
                word={{ ...entry, reading, gloss: meaning }}
                onPress={() => openEntry(entry.id)}
              />
            ))}
          </RowGroup>
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label={t("practice.playAgain")} onPress={onPlayAgain} />
        <Button variant="plain" label={t("common.done")} onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}
