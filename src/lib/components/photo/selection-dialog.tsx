import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChipGroup } from "@/src/lib/components/chip";
import { Dialog } from "@/src/lib/components/dialog";
import { Text } from "@/src/lib/components/text";
import { TextField } from "@/src/lib/components/text-field";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";
import type { PhotoWord } from "@/src/lib/text-processing/locate-words";
import { hasLetter } from "@/src/lib/text-processing/text-words";
import {
  joinTokens,
  selectWordTokens,
  toggleToken,
} from "@/src/lib/text-processing/token-selection";
import type { Segment } from "@/src/lib/text-processing/tokenize-text";
import { BORDER_RADIUS } from "@/src/lib/themes";

/** The server's limit on a headword. */
const MAX_WORD_LENGTH = 60;

type Props = { word: PhotoWord; onConfirm: (text: string) => void; onCancel: () => void };

/** Widens or narrows a recognized word, or corrects its text. */
export function SelectionDialog({ word, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ tokens, selectedTokens }, setSelection] = useState(() =>
    selectWordTokens(word.blockText, word),
  );
  const [text, setText] = useState(word.text);
  const [inputKey, setInputKey] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = hasLetter(text) && text.trim().length <= MAX_WORD_LENGTH;

  function changeSelection(token: Segment): void {
    const changedTokens = toggleToken(tokens, selectedTokens, token);
    setSelection({ tokens, selectedTokens: changedTokens });
    setText(joinTokens(word.blockText, changedTokens));
    setInputKey(inputKey + 1);
  }

  function submitText(): void {
    setIsSubmitted(true);
    if (isValid) {
      onConfirm(text.trim());
    }
  }

  return (
    <Dialog
      title={t("photo.adjustTitle")}
      confirmLabel={t("photo.lookUp")}
      onConfirm={submitText}
      onCancel={onCancel}
    >
      <Text color="secondaryText">{t("photo.adjustMessage")}</Text>
      <ChipGroup>
        {tokens.map((token) => {
          const isSelected = selectedTokens.includes(token);
          return (
            <Touchable
              key={token.startIndex}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => changeSelection(token)}
              style={[styles.token, { backgroundColor: palette[isSelected ? "accent" : "inset"] }]}
            >
              <Text
                variant="large"
                color={isSelected ? "onAccent" : "text"}
                isBold={isSelected}
                isCentered
              >
                {token.text}
              </Text>
            </Touchable>
          );
        })}
      </ChipGroup>
      <TextField
        key={inputKey}
        label={t("photo.wordLabel")}
        defaultValue={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        error={
          isSubmitted && !isValid
            ? t("photo.invalidWord", { maxLength: MAX_WORD_LENGTH })
            : undefined
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  token: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: BORDER_RADIUS,
  },
});
