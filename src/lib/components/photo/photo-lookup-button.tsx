import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { usePendingImageRecovery } from "@/src/lib/hooks/use-photo";

export function PhotoLookupButton() {
  const { t } = useTranslation();
  usePendingImageRecovery();
  return (
    <IconButton
      icon="camera"
      color="accent"
      background="surface"
      label={t("photo.title")}
      onPress={() => router.navigate("/photo")}
    />
  );
}
