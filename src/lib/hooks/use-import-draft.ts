import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

const DRAFT_QUERY_KEY = ["importDraft"];

/** The pasted list. It outlives the screen, so that leaving by accident loses no text. */
export function useImportDraft(): [text: string, setText: (text: string) => void] {
  const queryClient = useQueryClient();
  const [text, setText] = useState(() => queryClient.getQueryData<string>(DRAFT_QUERY_KEY) ?? "");

  function storeText(newText: string): void {
    queryClient.setQueryData(DRAFT_QUERY_KEY, newText);
    setText(newText);
  }

  return [text, storeText];
}
