import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import type { Language } from "@/src/lib/api/generated";
import { Badge } from "@/src/lib/components/badge";
import { RowGroup } from "@/src/lib/components/row-group";
import { StackScreen } from "@/src/lib/components/stack-screen";
import { Text } from "@/src/lib/components/text";
import { TextSection } from "@/src/lib/components/text-section";
import { useVoice } from "@/src/lib/hooks/use-pronunciation";
import { LANGUAGES } from "@/src/lib/languages";

export default function VoicesRoute() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("voices.title")}>
      <RowGroup>
        {LANGUAGES.map((lang) => (
          <VoiceStatus key={lang} lang={lang} />
        ))}
      </RowGroup>
      <TextSection
        title={t("voices.installTitle")}
        text={t(Platform.OS === "ios" ? "voices.installIos" : "voices.installAndroid")}
      />
      <TextSection title={t("voices.mandarinTitle")} text={t("voices.mandarin")} />
    </StackScreen>
  );
}

function VoiceStatus({ lang }: { lang: Language }) {
  const { t } = useTranslation();
  const voice = useVoice(lang);
  return (
    <View accessible style={styles.row}>
      <Text>{t(`languages.${lang}`)}</Text>
      {voice ? (
        <Badge label={t("voices.installed")} tint="positive" />
      ) : (
        <Badge label={t("voices.missing")} tint="caution" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    padding: 16,
  },
});
