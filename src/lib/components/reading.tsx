import type { Language } from "@/src/lib/api/generated";
import { parsePinyinSyllables } from "@/src/lib/text-processing/tones";

import { Text, type TextVariant } from "./text";

type Props = { reading: string | null; lang: Language; variant?: TextVariant };

/** Pinyin with a color for each tone, or IPA between slashes. */
export function Reading({ reading, lang, variant }: Props) {
  if (reading === null) {
    return null;
  }
  if (lang !== "zh") {
    return (
      <Text variant={variant} color="secondaryText">
        /{reading}/
      </Text>
    );
  }
  return (
    <Text variant={variant}>
      {parsePinyinSyllables(reading).map(({ text, tone }, index) => (
        <Text key={index} variant={variant} color={`tone${tone}`}>
          {index === 0 ? text : ` ${text}`}
        </Text>
      ))}
    </Text>
  );
}
