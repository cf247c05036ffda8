import { useState } from "react";

import {
  type CardStateIndex,
  EMPTY_CARD_STATE_INDEX,
  updateCardStateIndex,
} from "@/src/lib/data/card-state-index";

import { useAccountSnapshot } from "./use-account-snapshot";

export function useCardStateIndex(): CardStateIndex {
  const snapshot = useAccountSnapshot();
  const [state, setState] = useState(() => ({
    snapshot,
    index: updateCardStateIndex(EMPTY_CARD_STATE_INDEX, snapshot),
  }));
  if (state.snapshot !== snapshot) {
    setState({ snapshot, index: updateCardStateIndex(state.index, snapshot) });
  }
  return state.index;
}
