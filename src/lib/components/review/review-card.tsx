import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import type { Entry, Rating, SavedWord } from "@/src/lib/api/generated";
import { Button } from "@/src/lib/components/button";
import { DoubleTapGuard } from "@/src/lib/components/double-tap-guard";
import { ExampleList } from "@/src/lib/components/entry/example-list";
import { SenseMeaning } from "@/src/lib/components/entry/sense-meaning";
import { WordForms } from "@/src/lib/components/entry/word-forms";
import { PlayButton } from "@/src/lib/components/play-button";
import { ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { Separator } from "@/src/lib/components/separator";
import { Surface } from "@/src/lib/components/surface";
import { Text } from "@/src/lib/components/text";
import { findSavedSense } from "@/src/lib/data/entry-summary";
import { useCachedEntry } from "@/src/lib/hooks/use-entry";
import { getHeadwordUtterance } from "@/src/lib/text-processing/utterance";

import { RatingButtons } from "./rating-buttons";

type Props = { word: SavedWord; nextWord: SavedWord | undefined; onRate: (rating: Rating) => void };

export function ReviewCard({ word, nextWord, onRate }: Props) {
  const { t } = useTranslation();
  const { data: entry } = useCachedEntry(word.entryId);
  const [revealedWordId, setRevealedWordId] = useState<string>();
  const isRevealed = revealedWordId === word.id;
  const revealAnswer = () => setRevealedWordId(word.id);
  // A card that returns after an undo shows its front again.
  if (revealedWordId !== undefined && !isRevealed) {
    setRevealedWordId(undefined);
  }
  // The next entry is read while the answer shows, so that a rating shows no empty card.
  useCachedEntry(isRevealed && nextWord ? nextWord.entryId : word.entryId);

  return (
    <>
      <ScreenContent>
        {/* A screen reader uses the button below, and reads the card's parts one by one. */}
        <Pressable accessible={false} tabIndex={-1} onPress={revealAnswer} style={styles.fill}>
          <Surface style={styles.fill}>
            {entry && <CardContent entry={entry} senseId={word.senseId} isRevealed={isRevealed} />}
          </Surface>
        </Pressable>
      </ScreenContent>
      <ScreenFooter>
        <DoubleTapGuard key={isRevealed ? "back" : "front"}>
          {isRevealed ? (
            <RatingButtons card={word.card} onRate={onRate} />
          ) : (
            <Button
              label={t("review.showAnswer")}
              onPress={revealAnswer}
              style={styles.revealButton}
            />
          )}
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}

type CardContentProps = { entry: Entry; senseId: string | null; isRevealed: boolean };

function CardContent({ entry, senseId, isRevealed }: CardContentProps) {
  const sense = findSavedSense(entry.senses, senseId);
  return (
    <>
      <View style={styles.front}>
        <Text role="heading" variant="headword" isCentered>
          {entry.headword}
        </Text>
        {isRevealed && <WordForms entry={entry} sense={sense} />}
        <PlayButton utterance={getHeadwordUtterance(entry, sense)} isProminent />
      </View>
      {isRevealed && sense && (
        <>
          <Separator />
          <SenseMeaning entry={entry} sense={sense} />
          <ExampleList entry={entry} examples={sense.examples.slice(0, 1)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  front: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6 },
  revealButton: { minHeight: 60 },
});
