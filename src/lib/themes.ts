import type { CardState, Rating } from "@/src/lib/api/generated";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type ColorScheme = Exclude<ThemePreference, "system">;

const lightPalette = {
  body: "#F2F2F5",
  surface: "#FFFFFF",
  /** Chips and tracks that lie on a surface. */
  inset: "#EDEDF1",
  separator: "#DADAE0",
  /** Borders of inputs, which need 3:1 contrast. */
  outline: "#85858F",
  backdrop: "#00000080",
  ripple: "#00000022",

  text: "#18181B",
  secondaryText: "#5F5F6B",

  accent: "#C2410C",
  accentBackground: "#FFF3E8",
  onAccent: "#FFFFFF",
  positive: "#166534",
  positiveBackground: "#DCF5E3",
  negative: "#B91C1C",
  negativeBackground: "#FDE6E6",
  caution: "#854D0E",
  cautionBackground: "#FCF0CC",
  info: "#1D4ED8",
  infoBackground: "#E2EBFD",

  lowActivity: "#FFE1C2",
  mediumActivity: "#FDAE62",

  /** A word's box lies on a photo, so it is the same in both themes. */
  wordBox: "#F9731624",
  wordBoxOutline: "#EA580C",

  toast: "#27272C",
  onToast: "#FFFFFF",
  toastAction: "#FDBA74",

  tone1: "#C81E1E",
  tone2: "#14753A",
  tone3: "#1D4ED8",
  tone4: "#8B2BC9",
  tone5: "#5F5F6B",
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

const darkPalette: Palette = {
  body: "#0B0B0D",
  surface: "#1C1C21",
  inset: "#2B2B32",
  separator: "#34343C",
  outline: "#777783",
  backdrop: "#000000B3",
  ripple: "#FFFFFF22",

  text: "#EDEDF0",
  secondaryText: "#A5A5B0",

  accent: "#FB923C",
  accentBackground: "#3A2210",
  onAccent: "#1F0E02",
  positive: "#6EDB94",
  positiveBackground: "#13321F",
  negative: "#FC9A9A",
  negativeBackground: "#421A1A",
  caution: "#F5CB5C",
  cautionBackground: "#382C0C",
  info: "#93B8FD",
  infoBackground: "#182849",

  lowActivity: "#4A2A10",
  mediumActivity: "#8F4511",

  wordBox: lightPalette.wordBox,
  wordBoxOutline: lightPalette.wordBoxOutline,

  toast: "#3A3A42",
  onToast: "#FFFFFF",
  toastAction: "#FDBA74",

  tone1: "#FC8A8A",
  tone2: "#6EDB94",
  tone3: "#8AB2FD",
  tone4: "#D3A4FB",
  tone5: "#A5A5B0",
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** A text color that has a matching `…Background` color. */
export type Tint = "accent" | "positive" | "negative" | "caution" | "info";

export const RATING_TINTS: Record<Rating, Tint> = {
  again: "negative",
  hard: "caution",
  good: "positive",
};

export const CARD_STATE_TINTS: Record<CardState, Tint> = {
  new: "info",
  learning: "caution",
  review: "positive",
  relearning: "negative",
};

export const FONT_FAMILY = "Inter";
export const BORDER_RADIUS = 8;
export const SCREEN_MARGIN = 12;
export const MIN_TOUCH_SIZE = 44;
export const TOP_BAR_HEIGHT = 52;
