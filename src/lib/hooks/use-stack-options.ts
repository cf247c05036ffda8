import type { NativeStackNavigationOptions } from "expo-router";

import { usePalette } from "@/src/lib/contexts/theme-context";

export function useStackOptions(): NativeStackNavigationOptions {
  const palette = usePalette();
  return { headerShown: false, animation: "fade", contentStyle: { backgroundColor: palette.body } };
}
