import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { PlayButton } from "@/src/lib/components/play-button";
import { ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { usePronunciation } from "@/src/lib/hooks/use-pronunciation";
import { checkTones, type Tone, type ToneQuestion } from "@/src/lib/practice/tone-question";
import { removeToneMarks } from "@/src/lib/text-processing/tones";
import { getHeadwordUtterance, type Utterance } from "@/src/lib/text-processing/utterance";

import { AnswerFeedback } from "./answer-feedback";
import { QuestionPrompt } from "./question-prompt";
import type { QuestionViewProps } from "./question-view-props";
import { TonePicker } from "./tone-picker";

export function ToneQuestionView({ question, onComplete }: QuestionViewProps<ToneQuestion>) {
  const { t } = useTranslation();
  const { word, syllables, options } = question;
  const [tones, setTones] = useState<(Tone | undefined)[]>(syllables.map(() => undefined));
  const [isChecked, setIsChecked] = useState(false);
  const utterance = getHeadwordUtterance(word.entry, word.sense);
  useAutoplay(utterance);

  function selectTone(syllableIndex: number, selectedTone: Tone): void {
    if (!isChecked) {
      setTones(tones.map((tone, index) => (index === syllableIndex ? selectedTone : tone)));
    }
  }

  return (
    <>
      <ScreenContent>
        <QuestionPrompt>
          <Text role="heading" variant="headword" isCentered>
            {removeToneMarks(word.entry.headword)}
          </Text>
          <Text color="secondaryText" isCentered>
            {word.meaning}
          </Text>
          <PlayButton utterance={utterance} isProminent />
        </QuestionPrompt>
        {syllables.map(({ text, acceptedTones }, index) => (
          <TonePicker
            key={index}
            syllable={text}
            options={options}
            selectedTone={tones[index]}
            acceptedTones={isChecked ? acceptedTones : undefined}
            onSelectTone={(tone) => selectTone(index, tone)}
          />
        ))}
      </ScreenContent>
      {isChecked ? (
        <AnswerFeedback
          word={word}
          verdict={checkTones(question, tones) ? "correct" : "wrong"}
          onComplete={onComplete}
        />
      ) : (
        <ScreenFooter>
          <Button
            label={t("practice.check")}
            onPress={() => setIsChecked(true)}
            isDisabled={tones.includes(undefined)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

/** Pronounces `utterance` once, as soon as the device can. */
function useAutoplay(utterance: Utterance): void {
  const playPronunciation = usePronunciation(utterance);
  const canPlay = playPronunciation !== undefined;
  const startPlayback = useEffectEvent(() => playPronunciation?.());
  useEffect(() => startPlayback(), [canPlay]);
}
