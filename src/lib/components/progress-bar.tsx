import { Bar } from "react-native-progress";

import { usePalette } from "@/src/lib/contexts/theme-context";
import type { ColorName } from "@/src/lib/themes";

type Props = { fraction: number; color?: ColorName };

export function ProgressBar({ fraction, color = "accent" }: Props) {
  const palette = usePalette();
  return (
    <Bar
      progress={fraction}
      width={null}
      borderWidth={0}
      color={palette[color]}
      unfilledColor={palette.separator}
      animated={false}
    />
  );
}
