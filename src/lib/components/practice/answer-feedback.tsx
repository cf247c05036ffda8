import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnnouncedText } from "@/src/lib/components/announced-text";
import { Button } from "@/src/lib/components/button";
import { Icon } from "@/src/lib/components/icon";
import { Reading } from "@/src/lib/components/reading";
import { ScreenFooter } from "@/src/lib/components/screen";
import { Surface } from "@/src/lib/components/surface";
import { Text } from "@/src/lib/components/text";
import type { Verdict } from "@/src/lib/practice/typing-question";
import type { StudyWord } from "@/src/lib/study-word";

type Props = { word: StudyWord; verdict: Verdict; onComplete: (missedWords: StudyWord[]) => void };

/** The footer of an answered question: the verdict, the right answer, and the way on. */
export function AnswerFeedback({ word, verdict, onComplete }: Props) {
  const { t } = useTranslation();
  const isCorrect = verdict === "correct";
  const color = isCorrect ? "positive" : "negative";

  return (
    <ScreenFooter>
      <Surface accessible role="alert" style={styles.feedback}>
        <Icon name={isCorrect ? "check" : "close"} color={color} />
        <View style={styles.text}>
          <AnnouncedText color={color} isBold>
            {t(`practice.verdicts.${verdict}`)}
          </AnnouncedText>
          <Text variant="large">
            {word.entry.headword}{" "}
            <Reading reading={word.reading} lang={word.entry.lang} variant="large" />
          </Text>
        </View>
      </Surface>
      <Button label={t("practice.continue")} onPress={() => onComplete(isCorrect ? [] : [word])} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  feedback: { flexDirection: "row", alignItems: "center", paddingVertical: 8 },
  text: { flex: 1 },
});
