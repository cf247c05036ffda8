import { useTranslation } from "react-i18next";

import appConfig from "@/app.json";
import { StackScreen } from "@/src/lib/components/stack-screen";
import { TextSection } from "@/src/lib/components/text-section";
import { WelcomeHeader } from "@/src/lib/components/welcome-header";

export default function AboutRoute() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("about.title")}>
      <WelcomeHeader
        title={t("about.names")}
        message={t("about.version", { version: appConfig.expo.version })}
      />
      <TextSection title={t("about.contentTitle")} text={t("about.content")} />
      <TextSection title={t("about.privacyTitle")} text={t("about.privacy")} />
    </StackScreen>
  );
}
