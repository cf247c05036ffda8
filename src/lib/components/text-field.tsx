import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { BORDER_RADIUS } from "@/src/lib/themes";

import { ErrorText } from "./error-text";
import { Text } from "./text";
import { TextInput, type UncontrolledInputProps } from "./text-input";

type Props = UncontrolledInputProps & { label: string; error?: string; fillsHeight?: boolean };

/** A form input with its label above it and its error below it. */
export function TextField({ label, error, fillsHeight, style, ...inputProps }: Props) {
  const palette = usePalette();
  const borderColor = error === undefined ? palette.outline : palette.negative;
  return (
    <View style={[styles.field, fillsHeight && styles.fill]}>
      <Text variant="caption" color="secondaryText" isBold aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          fillsHeight && [styles.fill, styles.fixedBasis],
          { backgroundColor: palette.surface, borderColor },
          style,
        ]}
      />
      {error !== undefined && <ErrorText>{error}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: 48, padding: 12, borderWidth: 1, borderRadius: BORDER_RADIUS },
  multiline: { minHeight: 112, textAlignVertical: "top" },
  fill: { flexGrow: 1 },
  // Without a height, a multiline input grows with its text instead of scrolling.
  fixedBasis: { height: 112 },
});
