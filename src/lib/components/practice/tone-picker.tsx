import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";
import { ToneContour } from "@/src/lib/components/tone-contour";
import type { Tone } from "@/src/lib/practice/tone-question";
import type { Tint } from "@/src/lib/themes";

import { AnswerOption } from "./answer-option";

type Props = {
  syllable: string;
  options: readonly Tone[];
  selectedTone: Tone | undefined;
  /** Given once the answer has been checked. */
  acceptedTones: Tone[] | undefined;
  onSelectTone: (tone: Tone) => void;
};

export function TonePicker({
  syllable,
  options,
  selectedTone,
  acceptedTones,
  onSelectTone,
}: Props) {
  const { t } = useTranslation();

  function getTint(tone: Tone): Tint | undefined {
    if (acceptedTones?.includes(tone)) {
      return "positive";
    }
    if (tone !== selectedTone) {
      return undefined;
    }
    return acceptedTones ? "negative" : "accent";
  }

  return (
    <View style={styles.picker}>
      <Text isBold>{syllable}</Text>
      <View role="radiogroup" aria-label={syllable} style={styles.options}>
        {options.map((tone) => (
          <AnswerOption
            key={tone}
            role="radio"
            aria-checked={tone === selectedTone}
            tint={getTint(tone)}
            onPress={() => onSelectTone(tone)}
            style={styles.option}
          >
            <ToneContour tone={tone} />
            <Text variant="caption">{tone === 5 ? t("practice.tones.neutral") : tone}</Text>
          </AnswerOption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 4 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  option: { flexGrow: 1 },
});
