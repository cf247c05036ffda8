import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Language } from "@/src/lib/api/generated";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { LanguageControl } from "@/src/lib/components/language-controls";
import { ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TextField } from "@/src/lib/components/text-field";
import { useServices } from "@/src/lib/contexts/services-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import {
  countCharacters,
  MAX_TEXT_LENGTH,
  type ReaderDocument,
} from "@/src/lib/data/reader-document";
import { useReaderDocument } from "@/src/lib/hooks/use-reader-document";

import { ClearTextButton } from "./clear-text-button";

type Props = { document: ReaderDocument; lang: Language };

export function TextEditor({ document, lang }: Props) {
  const { t } = useTranslation();
  const { readClipboardText } = useServices();
  const { saveDocument, openDocument } = useReaderDocument();
  const showToast = useShowToast();

  const lengths = { length: countCharacters(document.text), maxLength: MAX_TEXT_LENGTH };
  const isTooLong = lengths.length > MAX_TEXT_LENGTH;
  const isBlank = document.text.trim() === "";

  async function pasteText(): Promise<void> {
    const pastedText = await readClipboardText().catch(() => "");
    if (pastedText.trim() === "") {
      showToast({ message: t("read.nothingToPaste") });
    } else {
      openDocument({ ...document, text: isBlank ? pastedText : `${document.text}\n${pastedText}` });
    }
  }

  return (
    <>
      <ScreenContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        <TextField
          multiline
          fillsHeight
          label={t("read.inputLabel")}
          placeholder={t("read.placeholder")}
          defaultValue={document.text}
          onChangeText={(text) => saveDocument({ ...document, text })}
          error={isTooLong ? t("read.tooLong", lengths) : undefined}
        />
        <View style={styles.counterRow}>
          <Text variant="caption" color={isTooLong ? "negative" : "secondaryText"}>
            {t("read.length", lengths)}
          </Text>
          <ClearTextButton isDisabled={document.text === ""} />
        </View>
        <LanguageControl
          label={t("read.language")}
          value={lang}
          onChange={(chosenLang) => saveDocument({ ...document, chosenLang })}
        />
      </ScreenContent>
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="paste"
            label={t("read.paste")}
            onPress={() => void pasteText()}
          />
          <Button
            icon="read"
            label={t("read.start")}
            isDisabled={isBlank || isTooLong}
            onPress={() => openDocument({ ...document, isEditing: false })}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingVertical: 0 },
  counterRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
