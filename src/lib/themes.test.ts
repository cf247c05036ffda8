import { hex as getContrastRatio } from "wcag-contrast";

import { PALETTES } from "./themes";

const TINTS = ["accent", "positive", "negative", "caution", "info"];
const TEXT_COLORS = [
  "text",
  "secondaryText",
  "tone1",
  "tone2",
  "tone3",
  "tone4",
  "tone5",
  ...TINTS,
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.map((color) => [color, "body"]),
  ...TEXT_COLORS.map((color) => [color, "surface"]),
  ...TINTS.map((tint) => [tint, `${tint}Background`]),
  ["text", "inset"],
  ["text", "lowActivity"],
  ["text", "mediumActivity"],
  ["secondaryText", "inset"],
  ["onAccent", "accent"],
  ["onToast", "toast"],
  ["toastAction", "toast"],
];

describe.each(Object.entries(PALETTES))("the %s palette", (_scheme, palette) => {
  it.each(COLOR_PAIRS)("gives %s on %s a contrast of 4.5:1", (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
