import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { type ColorScheme, type Palette, PALETTES, type ThemePreference } from "@/src/lib/themes";

export const ThemeContext = createContext<ThemePreference>("system");

export function useActiveColorScheme(): ColorScheme {
  const preference = useContext(ThemeContext);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return preference === "system" ? systemScheme : preference;
}

export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
