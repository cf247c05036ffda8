import { FONT_FAMILY } from "@/src/lib/themes";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";

const FONT_FACES: [assetId: number, descriptors: FontFaceDescriptors][] = [
  [Inter_400Regular, { weight: "400" }],
  [Inter_400Regular_Italic, { weight: "400", style: "italic" }],
  [Inter_700Bold, { weight: "700" }],
];

/** Gives the browser the fonts that the expo-font plugin embeds in a phone build. */
export function registerFonts(): void {
  for (const [assetId, descriptors] of FONT_FACES) {
    document.fonts.add(
      new FontFace(FONT_FAMILY, `url("${Asset.fromModule(assetId).uri}")`, descriptors),
    );
  }
}
