import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ModeTile } from "@/src/lib/components/practice/mode-tile";
import { ScreenContent } from "@/src/lib/components/screen";
import { TabScreen } from "@/src/lib/components/tab-screen";
import { Text } from "@/src/lib/components/text";
import { listSavedWords } from "@/src/lib/data/list-saved-words";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { countWordsToUnlock, PRACTICE_MODES } from "@/src/lib/practice/round";

export default function PracticeRoute() {
  const { t } = useTranslation();
  const listedWords = listSavedWords(useAccountSnapshot());

  return (
    <TabScreen>
      <ScreenContent contentContainerStyle={styles.content}>
        <View style={styles.tiles}>
          {PRACTICE_MODES.map((mode) => (
            <ModeTile
              key={mode}
              mode={mode}
              requiredWordCount={countWordsToUnlock(mode, listedWords)}
            />
          ))}
        </View>
        <Text variant="caption" color="secondaryText" isCentered>
          {t("practice.note")}
        </Text>
      </ScreenContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
});
