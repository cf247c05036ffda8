import { createContext, useContext } from "react";

import { type ColorScheme, type Palette, PALETTES } from "@/src/lib/themes";

export const ThemeContext = createContext<ColorScheme>("light");

export function useActiveColorScheme(): ColorScheme {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
