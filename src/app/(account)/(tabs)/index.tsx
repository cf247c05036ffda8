import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RecentLookups } from "@/src/lib/components/home/recent-lookups";
import { StudySummary } from "@/src/lib/components/home/study-summary";
import { PhotoLookupButton } from "@/src/lib/components/photo/photo-lookup-button";
import { ScreenContent } from "@/src/lib/components/screen";
import { SearchResults } from "@/src/lib/components/search/search-results";
import { SearchBox } from "@/src/lib/components/search-box";
import { TabScreen } from "@/src/lib/components/tab-screen";
import { useSyncRefreshControl } from "@/src/lib/hooks/use-sync-refresh-control";
import { SCREEN_MARGIN } from "@/src/lib/themes";

export default function HomeRoute() {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const [text, setText] = useState("");
  const query = text.trim();

  return (
    <TabScreen>
      <View style={styles.searchRow}>
        <View style={styles.searchBox}>
          <SearchBox
            label={t("search.label")}
            placeholder={t("search.placeholder")}
            hasText={text !== ""}
            onChangeText={setText}
          />
        </View>
        <PhotoLookupButton />
      </View>
      {query === "" ? (
        <ScreenContent refreshControl={refreshControl}>
          <StudySummary />
          <RecentLookups />
        </ScreenContent>
      ) : (
        <SearchResults query={query} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  searchBox: { flex: 1 },
});
