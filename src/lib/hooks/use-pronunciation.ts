import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Language } from "@/src/lib/api/generated";
import { useServices } from "@/src/lib/contexts/services-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { selectVoice } from "@/src/lib/device/select-voice";
import type { Voice } from "@/src/lib/device/types";
import type { Utterance } from "@/src/lib/text-processing/utterance";

import { useIsOnline } from "./use-is-online";

const EMPTY_VOICE_LIST_POLL_INTERVAL_MS = 2000;

/** Returns the device's voice for `lang`. Follows a list that arrives late, and voices installed since. */
export function useVoice(lang: Language): Voice | undefined {
  const { speechSynthesizer } = useServices();
  const { data: voices } = useQuery({
    queryKey: ["voices"],
    queryFn: () => speechSynthesizer.listVoices(),
    networkMode: "always",
    staleTime: Infinity,
    refetchOnWindowFocus: "always",
    refetchInterval: (query) => !query.state.data?.length && EMPTY_VOICE_LIST_POLL_INTERVAL_MS,
  });
  return useMemo(() => selectVoice(voices ?? [], lang), [voices, lang]);
}

/** Returns a function that pronounces `utterance`, or undefined if the device cannot. */
export function usePronunciation({ text, lang, audioUrl }: Utterance): (() => void) | undefined {
  const { t } = useTranslation();
  const { server, audioPlayer, speechSynthesizer } = useServices();
  const showToast = useShowToast();
  const voice = useVoice(lang);
  const recordingUrl = useIsOnline() && audioUrl ? server.apiUrl + audioUrl : undefined;

  async function speakText(): Promise<void> {
    if (voice === undefined) {
      throw new Error(`The device has no voice for lang=${lang}.`);
    }
    await speechSynthesizer.speakText(text, lang, voice);
  }

  function playPronunciation(): void {
    const playback = recordingUrl
      ? audioPlayer.playRecording(recordingUrl).catch(speakText)
      : speakText();
    playback.catch(() => showToast({ message: t("entry.playbackFailed") }));
  }

  return recordingUrl || voice ? playPronunciation : undefined;
}
