import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import licenses from "@/assets/licenses.json";
import { Screen } from "@/src/lib/components/screen";
import { Separator } from "@/src/lib/components/separator";
import { SettingRow } from "@/src/lib/components/settings/setting-row";
import { Sheet } from "@/src/lib/components/sheet";
import { Text } from "@/src/lib/components/text";
import { TopBar } from "@/src/lib/components/top-bar";
import { usePalette } from "@/src/lib/contexts/theme-context";

export default function LicensesRoute() {
  const { t } = useTranslation();
  const palette = usePalette();
  const [openLicense, setOpenLicense] = useState<(typeof licenses)[number]>();

  return (
    <Screen>
      <TopBar title={t("about.licenses")} />
      <FlashList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <SettingRow
            icon="license"
            label={item.name}
            value={item.license}
            onPress={() => setOpenLicense(item)}
          />
        )}
        ItemSeparatorComponent={Separator}
        contentContainerStyle={{ backgroundColor: palette.surface }}
      />
      {openLicense && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(undefined)}>
          <Text variant="caption" selectable style={styles.licenseText}>
            {openLicense.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  licenseText: { paddingHorizontal: 16 },
});
