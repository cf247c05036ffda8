import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Language } from "@/src/lib/api/generated";
import { Button } from "@/src/lib/components/button";
import { ScreenContent } from "@/src/lib/components/screen";
import { LoadingView, StatusView } from "@/src/lib/components/status-view";
import { LimitedTextScale, Text } from "@/src/lib/components/text";
import { countCharacters, MAX_TEXT_LENGTH } from "@/src/lib/data/reader-document";
import type { PickedImage } from "@/src/lib/device/photo-types";
import { usePhotoText } from "@/src/lib/hooks/use-photo";
import { useReaderDocument } from "@/src/lib/hooks/use-reader-document";
import { lookUpWord } from "@/src/lib/navigation";
import type { PhotoText, PhotoWord } from "@/src/lib/text-processing/locate-words";
import { getWordLanguage } from "@/src/lib/text-processing/text-words";
import { SCREEN_MARGIN } from "@/src/lib/themes";

import { SelectionDialog } from "./selection-dialog";
import { WordBoxes } from "./word-boxes";
import { ZoomableImage } from "./zoomable-image";

type Props = { image: PickedImage; lang: Language };

export function RecognizedPhoto({ image, lang }: Props) {
  const { t } = useTranslation();
  const { data: photoText, isPending, isError, refetch } = usePhotoText(image, lang);

  if (isPending) {
    return <LoadingView label={t("photo.recognizing")} />;
  }
  if (isError) {
    return (
      <ScreenContent>
        <StatusView icon="error" title={t("photo.errorTitle")} message={t("photo.errorMessage")}>
          <Button label={t("common.retry")} onPress={() => void refetch()} />
        </StatusView>
      </ScreenContent>
    );
  }
  if (photoText.words.length === 0) {
    return (
      <ScreenContent>
        <StatusView
          icon="search"
          title={t("photo.noTextTitle")}
          message={t("photo.noTextMessage")}
        />
      </ScreenContent>
    );
  }
  return <AnnotatedPhoto image={image} lang={lang} photoText={photoText} />;
}

function AnnotatedPhoto({ image, lang, photoText }: Props & { photoText: PhotoText }) {
  const { t } = useTranslation();
  const { replaceDocument } = useReaderDocument();
  const [adjustedWord, setAdjustedWord] = useState<PhotoWord>();
  const { text, words } = photoText;

  function openInReader(): void {
    const isEditing = countCharacters(text) > MAX_TEXT_LENGTH;
    replaceDocument({ text, chosenLang: lang, isEditing }, t("read.replaced"));
    router.dismissTo("/read");
  }

  function lookUpSelection(selectedText: string): void {
    setAdjustedWord(undefined);
    lookUpWord(selectedText, getWordLanguage(selectedText, lang));
  }

  return (
    <>
      <ZoomableImage
        image={image}
        renderOverlay={(scale) => (
          <WordBoxes words={words} scale={scale} onAdjustWord={setAdjustedWord} />
        )}
      />
      <View style={styles.hintRow}>
        <LimitedTextScale>
          <Text variant="caption" color="secondaryText" style={styles.hint}>
            {t("photo.hint")}
          </Text>
          <Button
            variant="plain"
            label={t("photo.readText")}
            onPress={openInReader}
            style={styles.readButton}
          />
        </LimitedTextScale>
      </View>
      {adjustedWord && (
        <SelectionDialog
          word={adjustedWord}
          onConfirm={lookUpSelection}
          onCancel={() => setAdjustedWord(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hintRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_MARGIN,
    marginTop: 4,
    marginBottom: -8,
  },
  hint: { flex: 1 },
  readButton: { maxWidth: "50%", paddingHorizontal: SCREEN_MARGIN },
});
