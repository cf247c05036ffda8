import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Language } from "@/src/lib/api/generated";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { Text } from "@/src/lib/components/text";
import { LANGUAGES } from "@/src/lib/languages";

type Props = {
  detectedLang: Language;
  /** Undefined searches all languages. */
  value: Language | undefined;
  onChange: (lang: Language | undefined) => void;
};

export function LanguageFilter({ detectedLang, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.filter}>
      <SegmentedControl
        label={t("search.language")}
        options={(["auto", ...LANGUAGES] as const).map((option) => ({
          value: option,
          label: t(`search.filter.${option}`),
        }))}
        value={value ?? "auto"}
        onChange={(option) => onChange(option === "auto" ? undefined : option)}
      />
      <Text variant="caption" color="secondaryText" style={styles.caption}>
        {t(value ? "search.filtered" : "search.detected", {
          language: t(`languages.${value ?? detectedLang}`),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: 8 },
  caption: { paddingHorizontal: 4 },
});
