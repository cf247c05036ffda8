import { View } from "react-native";

import MascotImage from "@/assets/mascot.svg";

type Props = { size?: number };

export function Mascot({ size = 96 }: Props) {
  return (
    <View aria-hidden>
      <MascotImage width={size} height={size} />
    </View>
  );
}
