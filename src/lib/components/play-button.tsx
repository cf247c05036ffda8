import { useTranslation } from "react-i18next";

import { usePronunciation } from "@/src/lib/hooks/use-pronunciation";
import type { Utterance } from "@/src/lib/text-processing/utterance";

import { IconButton } from "./icon-button";

type Props = { utterance: Utterance; isProminent?: boolean };

/** Renders nothing if there is neither a recording nor a voice. */
export function PlayButton({ utterance, isProminent }: Props) {
  const { t } = useTranslation();
  const playPronunciation = usePronunciation(utterance);
  if (playPronunciation === undefined) {
    return null;
  }
  return (
    <IconButton
      icon="play"
      label={t("entry.play", { text: utterance.text })}
      onPress={playPronunciation}
      color={isProminent ? "onAccent" : "secondaryText"}
      background={isProminent ? "accent" : undefined}
    />
  );
}
