import { StyleSheet, View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { BORDER_RADIUS } from "@/src/lib/themes";

import { ErrorText } from "./error-text";
import { Text } from "./text";
import { TextInput, type UncontrolledInputProps } from "./text-input";

type Props = UncontrolledInputProps & { label: string; error?: string };

/** A form input with its label above it and its error below it. */
export function TextField({ label, error, style, ...inputProps }: Props) {
  const palette = usePalette();
  const borderColor = error === undefined ? palette.outline : palette.negative;
  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondaryText" isBold aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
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
});
