import { type Ref, useState } from "react";
// eslint-disable-next-line no-restricted-imports -- This module is the themed wrapper.
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from "react-native";

import { useActiveColorScheme, usePalette } from "@/src/lib/contexts/theme-context";
import { FONT_FAMILY, MIN_TOUCH_SIZE } from "@/src/lib/themes";

export type TextInputHandle = NativeTextInput;

/** `value` and `maxLength` are omitted: on iOS both interrupt a composing keyboard (pinyin, Telex). */
export type UncontrolledInputProps = Omit<TextInputProps, "value" | "maxLength"> & {
  ref?: Ref<TextInputHandle>;
};

export function TextInput({ style, defaultValue, ...inputProps }: UncontrolledInputProps) {
  // React Native writes a changed `defaultValue` to the input, as it would a `value`.
  const [initialValue] = useState(defaultValue);
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  return (
    <NativeTextInput
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.accent}
      keyboardAppearance={colorScheme}
      defaultValue={initialValue}
      {...inputProps}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, fontFamily: FONT_FAMILY, fontSize: 16 },
});
