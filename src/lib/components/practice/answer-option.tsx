import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { BORDER_RADIUS, type Tint } from "@/src/lib/themes";

/** A `tint` also draws a border, so that color is not the only signal. */
type Props = ComponentProps<typeof Touchable> & { tint: Tint | undefined };

export function AnswerOption({ tint, style, ...touchableProps }: Props) {
  const palette = usePalette();
  const colors = tint
    ? { backgroundColor: palette[`${tint}Background`], borderColor: palette[tint] }
    : { backgroundColor: palette.surface, borderColor: palette.surface };
  return <Touchable {...touchableProps} style={[styles.option, colors, style]} />;
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 4,
    borderWidth: 2,
    borderRadius: BORDER_RADIUS,
  },
});
