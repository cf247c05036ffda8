import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { lookUpWord } from "@/src/lib/navigation";
import type { PhotoWord } from "@/src/lib/text-processing/locate-words";

/** Below the 500 ms after which ResumableZoom's own long press cancels the touch. */
const LONG_PRESS_DELAY_MS = 350;

type Props = { words: PhotoWord[]; scale: number; onAdjustWord: (word: PhotoWord) => void };

export const WordBoxes = memo(function WordBoxes({ words, scale, onAdjustWord }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const accessibilityActions = [{ name: "adjust", label: t("photo.adjustTitle") }];

  return words.flatMap((word, wordIndex) =>
    word.frames.map(({ left, top, width, height }, frameIndex) => (
      <Pressable
        key={`${wordIndex}-${frameIndex}`}
        role="button"
        aria-label={word.text}
        onPress={() => lookUpWord(word.text, word.lang)}
        onLongPress={() => onAdjustWord(word)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "adjust" && onAdjustWord(word)
        }
        style={({ pressed }) => [
          styles.box,
          {
            left: left * scale,
            top: top * scale,
            width: width * scale,
            height: height * scale,
            borderColor: palette.wordBoxOutline,
            backgroundColor: pressed ? palette.backdrop : palette.wordBox,
          },
        ]}
      />
    )),
  );
});

const styles = StyleSheet.create({
  box: { position: "absolute", borderWidth: StyleSheet.hairlineWidth, borderRadius: 3 },
});
