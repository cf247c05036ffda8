import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { LanguageControl } from "@/src/lib/components/language-controls";
import { CameraDeniedView } from "@/src/lib/components/photo/camera-denied-view";
import { RecognizedPhoto } from "@/src/lib/components/photo/recognized-photo";
import { Screen, ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { StatusView } from "@/src/lib/components/status-view";
import { TopBar } from "@/src/lib/components/top-bar";
import { usePickedImage } from "@/src/lib/hooks/use-photo";
import { useLanguagePair } from "@/src/lib/hooks/use-profile";

export default function PhotoRoute() {
  const { t } = useTranslation();
  const [lang, setLang] = useState(useLanguagePair().targetLang);
  const { image, lastResult, pendingSource, pickImage } = usePickedImage();

  function renderContent() {
    if (lastResult?.status === "denied") {
      const { canAskAgain } = lastResult;
      return <CameraDeniedView canAskAgain={canAskAgain} onAskAgain={() => pickImage("camera")} />;
    }
    if (image) {
      return <RecognizedPhoto key={image.uri} image={image} lang={lang} />;
    }
    return (
      <ScreenContent>
        <StatusView title={t("photo.emptyTitle")} message={t("photo.emptyMessage")} />
      </ScreenContent>
    );
  }

  return (
    <Screen>
      <TopBar title={t("photo.title")} />
      {renderContent()}
      <ScreenFooter>
        <LanguageControl label={t("read.language")} value={lang} onChange={setLang} />
        <ButtonRow>
          <Button
            variant="secondary"
            icon="photoLibrary"
            label={t("photo.library")}
            isLoading={pendingSource === "library"}
            isDisabled={pendingSource !== undefined}
            onPress={() => pickImage("library")}
          />
          <Button
            icon="camera"
            label={t("photo.camera")}
            isLoading={pendingSource === "camera"}
            isDisabled={pendingSource !== undefined}
            onPress={() => pickImage("camera")}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
