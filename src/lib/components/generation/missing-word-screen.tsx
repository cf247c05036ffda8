import { useEffect } from "react";

import type { Language } from "@/src/lib/api/generated";
import { EntryLoader } from "@/src/lib/components/entry/entry-loader";
import { PendingEntryView } from "@/src/lib/components/entry/pending-entry-view";
import { ErrorText } from "@/src/lib/components/error-text";
import { StackScreen } from "@/src/lib/components/stack-screen";
import { WordParts } from "@/src/lib/components/word-parts";
import { useCreateEntry } from "@/src/lib/hooks/use-create-entry";
import { useErrorMessage } from "@/src/lib/hooks/use-error-message";
import { lookUpWord } from "@/src/lib/navigation";

import { GenerateOffer } from "./generate-offer";

type Props = {
  text: string;
  lang: Language;
  query: string | undefined;
  /** Whether the learner has already asked for the word, so that no offer is needed. */
  isConfirmed: boolean;
};

export function MissingWordScreen({ text, lang, query, isConfirmed }: Props) {
  const getErrorMessage = useErrorMessage();
  const {
    mutate: createEntry,
    data: entry,
    error,
    isIdle,
    isPending,
    variables,
  } = useCreateEntry();

  useEffect(() => {
    if (isConfirmed) {
      createEntry({ headword: text, lang });
    }
  }, [createEntry, isConfirmed, text, lang]);

  if (entry) {
    return <EntryLoader entryId={entry.id} query={query} />;
  }
  return (
    <StackScreen title={text}>
      {isPending || (isIdle && isConfirmed) ? (
        <PendingEntryView result={{ status: "loading" }} />
      ) : (
        <>
          <WordParts text={text} lang={lang} onSelect={lookUpWord} />
          <GenerateOffer
            text={text}
            defaultLang={variables?.lang ?? lang}
            onGenerate={(chosenLang) => createEntry({ headword: text, lang: chosenLang })}
          />
        </>
      )}
      {error && <ErrorText>{getErrorMessage(error)}</ErrorText>}
    </StackScreen>
  );
}
