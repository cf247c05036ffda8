import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { useBackButton } from "@/src/lib/hooks/use-back-button";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput, type TextInputHandle } from "./text-input";

type Props = {
  label: string;
  placeholder?: string;
  hasText: boolean;
  onChangeText: (text: string) => void;
};

export function SearchBox({ label, placeholder = label, hasText, onChangeText }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputRef = useRef<TextInputHandle>(null);

  function clearText(): void {
    inputRef.current?.clear();
    onChangeText("");
  }

  function startNewSearch(): void {
    clearText();
    inputRef.current?.focus();
  }

  useBackButton(hasText, clearText);

  return (
    <View style={[styles.box, { backgroundColor: palette.surface }]}>
      <Icon name="search" size={22} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {hasText && <IconButton icon="close" label={t("common.clear")} onPress={startNewSearch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", paddingLeft: 14, borderRadius: 999 },
  input: { flex: 1, minWidth: 0, paddingHorizontal: 8 },
});
