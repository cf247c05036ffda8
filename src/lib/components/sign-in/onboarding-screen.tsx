import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/src/lib/components/button";
import { InterfaceLanguageControl, LanguageControl } from "@/src/lib/components/language-controls";
import { Screen, ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { SectionTitle } from "@/src/lib/components/section-title";
import { WelcomeHeader } from "@/src/lib/components/welcome-header";
import { useEnqueueChange } from "@/src/lib/hooks/use-enqueue-change";
import { useProfile } from "@/src/lib/hooks/use-profile";
import { changePairLanguage, type LanguagePair } from "@/src/lib/languages";

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { uiLang } = useProfile();
  const enqueueChange = useEnqueueChange();
  const [pair, setPair] = useState<LanguagePair>({
    nativeLang: uiLang,
    targetLang: uiLang === "zh" ? "en" : "zh",
  });

  return (
    <Screen>
      <ScreenContent contentContainerStyle={styles.content}>
        <WelcomeHeader title={t("onboarding.title")} message={t("onboarding.message")} />
        <SectionTitle>{t("languages.native")}</SectionTitle>
        <LanguageControl
          label={t("languages.native")}
          value={pair.nativeLang}
          onChange={(lang) => setPair(changePairLanguage(pair, "nativeLang", lang))}
        />
        <SectionTitle>{t("languages.target")}</SectionTitle>
        <LanguageControl
          label={t("languages.target")}
          value={pair.targetLang}
          onChange={(lang) => setPair(changePairLanguage(pair, "targetLang", lang))}
        />
        <SectionTitle>{t("languages.interface")}</SectionTitle>
        <InterfaceLanguageControl
          onChange={(lang) => enqueueChange({ type: "updateProfile", fields: { uiLang: lang } })}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t("onboarding.start")}
          onPress={() => enqueueChange({ type: "updateProfile", fields: pair })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
