import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/src/lib/contexts/account-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { readDocument, type ReaderDocument, writeDocument } from "@/src/lib/data/reader-document";
import { DEVICE_QUERY_OPTIONS } from "@/src/lib/query-client";

import { useShowError } from "./use-error-message";

const DOCUMENT_QUERY_KEY = ["readerDocument"];

export type DocumentContent = Pick<ReaderDocument, "text" | "chosenLang" | "isEditing">;

type ReaderControls = {
  documentQuery: UseQueryResult<ReaderDocument>;
  /** Shows `document` at once, and stores it. */
  saveDocument: (document: ReaderDocument) => void;
  /** Saves `content` under a new id, which resets the input and the reading position. */
  openDocument: (content: DocumentContent) => void;
  /** Like `openDocument`, and offers with `undoMessage` to restore any text that this discards. */
  replaceDocument: (content: DocumentContent, undoMessage: string) => void;
};

export function useReaderDocument(): ReaderControls {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { readerRecords } = useAccount().store;
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const showError = useShowError();
  const documentQuery = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: DOCUMENT_QUERY_KEY,
    queryFn: () => readDocument(readerRecords),
  });

  function saveDocument(document: ReaderDocument): void {
    queryClient.setQueryData(DOCUMENT_QUERY_KEY, document);
    writeDocument(readerRecords, document).catch(showError);
  }

  function openDocument({ text, chosenLang, isEditing }: DocumentContent): void {
    saveDocument({ id: createUuid(), text, chosenLang, isEditing });
  }

  function replaceDocument(content: DocumentContent, undoMessage: string): void {
    const previousDocument = documentQuery.data;
    openDocument(content);
    if (previousDocument?.text && previousDocument.text !== content.text) {
      const action = { label: t("common.undo"), onPress: () => openDocument(previousDocument) };
      showToast({ message: undoMessage, action });
    }
  }

  return { documentQuery, saveDocument, openDocument, replaceDocument };
}
