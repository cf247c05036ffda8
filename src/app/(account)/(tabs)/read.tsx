import { ErrorView } from "@/src/lib/components/error-view";
import { TextEditor } from "@/src/lib/components/read/text-editor";
import { TextReader } from "@/src/lib/components/read/text-reader";
import { TabScreen } from "@/src/lib/components/tab-screen";
import type { ReaderDocument } from "@/src/lib/data/reader-document";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";
import { useReaderDocument } from "@/src/lib/hooks/use-reader-document";
import { detectTextLanguage } from "@/src/lib/text-processing/text-words";

export default function ReadRoute() {
  const { data: document, error, refetch } = useReaderDocument().documentQuery;
  return (
    <TabScreen>
      {document && <DocumentView key={document.id} document={document} />}
      {error && <ErrorView error={error} onRetry={() => void refetch()} />}
    </TabScreen>
  );
}

function DocumentView({ document }: { document: ReaderDocument }) {
  const { targetLang } = useLanguagePair();
  const lang = document.chosenLang ?? detectTextLanguage(document.text) ?? targetLang;
  return document.isEditing ? (
    <TextEditor document={document} lang={lang} />
  ) : (
    <TextReader document={document} lang={lang} />
  );
}
