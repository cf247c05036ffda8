import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Language } from "@/src/lib/api/generated";
import { useServices } from "@/src/lib/contexts/services-context";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import type { ImageSource, PickedImage, PickResult } from "@/src/lib/device/photo-types";
import { logBackgroundError } from "@/src/lib/log-background-error";
import { DEVICE_QUERY_OPTIONS } from "@/src/lib/query-client";
import { locateWords, type PhotoText } from "@/src/lib/text-processing/locate-words";

/** Not a route parameter, through which a link could make the app load any address. */
const RECOVERED_IMAGE_QUERY_KEY = ["recoveredImage"];

/** Reopens Photo lookup if Android restarted the app while the learner was taking a photo. */
export function usePendingImageRecovery(): void {
  const { imagePicker } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    imagePicker.recoverPendingImage().then((image) => {
      if (image) {
        queryClient.setQueryData(RECOVERED_IMAGE_QUERY_KEY, image);
        router.push("/photo");
      }
    }, logBackgroundError);
  }, [imagePicker, queryClient]);
}

type PickerControls = {
  image: PickedImage | undefined;
  lastResult: PickResult | undefined;
  /** The source whose picker is open, or whose image is being prepared. */
  pendingSource: ImageSource | undefined;
  pickImage: (source: ImageSource) => void;
};

export function usePickedImage(): PickerControls {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { imagePicker } = useServices();
  const queryClient = useQueryClient();
  const [image, setImage] = useState(() =>
    queryClient.getQueryData<PickedImage>(RECOVERED_IMAGE_QUERY_KEY),
  );
  useEffect(
    () => queryClient.removeQueries({ queryKey: RECOVERED_IMAGE_QUERY_KEY }),
    [queryClient],
  );

  const { data, isPending, variables, mutate } = useMutation({
    mutationFn: (source: ImageSource) => imagePicker.pickImage(source),
    onSuccess: (result) => result.status === "picked" && setImage(result.image),
    onError: () => showToast({ message: t("photo.pickFailed") }),
  });
  const pendingSource = isPending ? variables : undefined;
  return { image, lastResult: data, pendingSource, pickImage: mutate };
}

export function usePhotoText(image: PickedImage, lang: Language): UseQueryResult<PhotoText> {
  const { textRecognizer } = useServices();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ["photoText", image.uri, lang],
    queryFn: async () => locateWords(await textRecognizer.recognizeText(image, lang), lang),
    gcTime: 0,
  });
}
