import { useState } from "react";

import type { Language } from "@/src/lib/api/generated";
import { PendingEntryView } from "@/src/lib/components/entry/pending-entry-view";
import { GenerateOffer } from "@/src/lib/components/generation/generate-offer";
import { Sheet } from "@/src/lib/components/sheet";
import { WordParts } from "@/src/lib/components/word-parts";
import { useEntry } from "@/src/lib/hooks/use-entry";
import { useResolvedWord } from "@/src/lib/hooks/use-resolved-word";
import { generateWord, openEntry } from "@/src/lib/navigation";

import { EntryPreview } from "./entry-preview";

type Props = { word: { text: string; lang: Language }; onClose: () => void };

/** A sheet covers every screen, so it closes before it opens one. */
export function WordSheet({ word, onClose }: Props) {
  const [{ text, lang }, setShownWord] = useState(word);
  const result = useResolvedWord(text, lang);

  function startGeneration(chosenLang: Language): void {
    onClose();
    generateWord(text, chosenLang, text);
  }

  function renderContent() {
    switch (result.status) {
      case "found":
        return <PreviewLoader entryId={result.entryId} query={text} onClose={onClose} />;
      case "missing":
        return (
          <>
            <WordParts
              text={text}
              lang={lang}
              onSelect={(part, partLang) => setShownWord({ text: part, lang: partLang })}
            />
            <GenerateOffer key={text} text={text} defaultLang={lang} onGenerate={startGeneration} />
          </>
        );
      default:
        return <PendingEntryView result={result} />;
    }
  }

  return (
    <Sheet title={text} titleVariant="headword" onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}

type LoaderProps = { entryId: string; query: string; onClose: () => void };

function PreviewLoader({ entryId, query, onClose }: LoaderProps) {
  const result = useEntry(entryId);

  function openFullEntry(): void {
    onClose();
    openEntry(entryId);
  }

  return result.status === "loaded" ? (
    <EntryPreview entry={result.entry} query={query} onOpenEntry={openFullEntry} />
  ) : (
    <PendingEntryView result={result} />
  );
}
