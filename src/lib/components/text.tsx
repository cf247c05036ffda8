import { createContext, type PropsWithChildren, useContext } from "react";
// eslint-disable-next-line no-restricted-imports -- This module is the themed wrapper.
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import { type ColorName, FONT_FAMILY } from "@/src/lib/themes";

const LIMITED_FONT_SCALE = 1.3;

const IsScaleLimitedContext = createContext(false);

/** Limits the system's text scaling in bars and narrow columns, which would otherwise crowd out the content. */
export function LimitedTextScale({ children }: PropsWithChildren) {
  return <IsScaleLimitedContext value>{children}</IsScaleLimitedContext>;
}

export type TextVariant = keyof typeof variantStyles;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
};

export function Text({
  variant = "body",
  color = "text",
  isBold,
  isCentered,
  style,
  ...textProps
}: Props) {
  const palette = usePalette();
  // A headword is already large; at 200% a single word would not fit a small phone.
  const isScaleLimited = useContext(IsScaleLimitedContext) || variant === "headword";
  return (
    <NativeText
      maxFontSizeMultiplier={isScaleLimited ? LIMITED_FONT_SCALE : undefined}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        { color: palette[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

// Line heights leave room for stacked Vietnamese marks (Ẩ, Ỗ).
const variantStyles = StyleSheet.create({
  headword: { fontSize: 36, lineHeight: 50, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 31, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 25, fontWeight: "700" },
  large: { fontSize: 19, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 13, lineHeight: 19 },
});

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, flexShrink: 1 },
  bold: { fontWeight: "700" },
  centered: { textAlign: "center" },
});
