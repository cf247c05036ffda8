import { FlashList, type FlashListRef, type ViewToken } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Language } from "@/src/lib/api/generated";
import { IconButton } from "@/src/lib/components/icon-button";
import { Surface } from "@/src/lib/components/surface";
import { LimitedTextScale } from "@/src/lib/components/text";
import { useAccount } from "@/src/lib/contexts/account-context";
import { type ReaderDocument, writePosition } from "@/src/lib/data/reader-document";
import { useCardStateIndex } from "@/src/lib/hooks/use-card-state-index";
import { useReaderDocument } from "@/src/lib/hooks/use-reader-document";
import { logBackgroundError } from "@/src/lib/log-background-error";
import { splitParagraphs } from "@/src/lib/text-processing/split-paragraphs";
import type { TextWord } from "@/src/lib/text-processing/text-words";
import { getEndIndex, type Segment } from "@/src/lib/text-processing/tokenize-text";
import { SCREEN_MARGIN } from "@/src/lib/themes";

import { CardStateLegend } from "./card-state-legend";
import { ClearTextButton } from "./clear-text-button";
import { ReaderParagraph } from "./reader-paragraph";
import { WordSheet } from "./word-sheet";

type Props = { document: ReaderDocument; lang: Language };

export function TextReader({ document, lang }: Props) {
  const { t } = useTranslation();
  const { openDocument } = useReaderDocument();
  return (
    <>
      <Surface style={styles.page}>
        <ParagraphList document={document} lang={lang} />
      </Surface>
      <View style={styles.controls}>
        <LimitedTextScale>
          <CardStateLegend />
        </LimitedTextScale>
        <ClearTextButton />
        <IconButton
          icon="edit"
          color="onAccent"
          background="accent"
          label={t("read.edit")}
          onPress={() => openDocument({ ...document, isEditing: true })}
        />
      </View>
    </>
  );
}

function ParagraphList({ document, lang }: Props) {
  const { readerRecords } = useAccount().store;
  const cardStateIndex = useCardStateIndex();
  const listRef = useRef<FlashListRef<Segment>>(null);
  const paragraphs = useMemo(() => splitParagraphs(document.text, lang), [document.text, lang]);
  // The word stays selected after its sheet closes, which shows where to read on.
  const [selectedWord, setSelectedWord] = useState<TextWord>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = useCallback((word: TextWord) => {
    setSelectedWord(word);
    setIsSheetOpen(true);
  }, []);

  /** Undefined for the other paragraphs, so that a tap does not render them again. */
  function getSelectedIndex(paragraph: Segment): number | undefined {
    const index = selectedWord?.startIndex ?? -1;
    return index >= paragraph.startIndex && index < getEndIndex(paragraph) ? index : undefined;
  }

  /** FlashList's `initialScrollIndex` overshoots when items are much taller than its estimate. */
  function restorePosition(): void {
    if (document.restoredParagraphIndex) {
      void listRef.current?.scrollToIndex({ index: document.restoredParagraphIndex });
    }
  }

  function storePosition({ viewableItems }: { viewableItems: ViewToken<Segment>[] }): void {
    const paragraphIndex = viewableItems[0]?.index;
    if (typeof paragraphIndex === "number") {
      const position = { documentId: document.id, paragraphIndex };
      writePosition(readerRecords, position).catch(logBackgroundError);
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="paragraphs"
        data={paragraphs}
        onLoad={restorePosition}
        onViewableItemsChanged={storePosition}
        renderItem={({ item }) => (
          <ReaderParagraph
            paragraph={item}
            lang={lang}
            selectedIndex={getSelectedIndex(item)}
            cardStateIndex={cardStateIndex}
            onPressWord={openSheet}
          />
        )}
      />
      {isSheetOpen && selectedWord && (
        <WordSheet
          key={selectedWord.startIndex}
          word={selectedWord}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 0, padding: 0, marginHorizontal: SCREEN_MARGIN, overflow: "hidden" },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
});
