import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dropdown } from "@/src/lib/components/dropdown";
import { ScreenFooter } from "@/src/lib/components/screen";
import { SearchBox } from "@/src/lib/components/search-box";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { WORD_ORDERS, type WordFilter, type WordOrder } from "@/src/lib/data/list-saved-words";
import { CARD_STATES } from "@/src/lib/scheduling/schedule-card";

type Props = {
  order: WordOrder;
  filter: WordFilter;
  onChangeOrder: (order: WordOrder) => void;
  onChangeFilter: (filter: WordFilter) => void;
};

export function WordListControls({ order, filter, onChangeOrder, onChangeFilter }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const dropdownStyle = [styles.dropdown, { backgroundColor: palette.surface }];

  return (
    <ScreenFooter>
      <SearchBox
        label={t("words.filter")}
        hasText={filter.text !== ""}
        onChangeText={(text) => onChangeFilter({ ...filter, text })}
      />
      <View style={styles.dropdowns}>
        <Dropdown
          label={t("words.state")}
          options={(["all", ...CARD_STATES] as const).map((state) => ({
            value: state,
            label: t(`cardStates.${state}`),
          }))}
          value={filter.state}
          onChange={(state) => onChangeFilter({ ...filter, state })}
          style={dropdownStyle}
        />
        <Dropdown
          label={t("words.order")}
          options={WORD_ORDERS.map((value) => ({ value, label: t(`words.orders.${value}`) }))}
          value={order}
          onChange={onChangeOrder}
          style={dropdownStyle}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  dropdowns: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  dropdown: { flexGrow: 1 },
});
