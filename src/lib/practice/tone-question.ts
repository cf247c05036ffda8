import type { StudyWord } from "@/src/lib/study-word";
import {
  parsePinyinSyllables,
  parseVietnameseSyllables,
  PINYIN_TONES,
  type PinyinTone,
  removeToneMarks,
  VIETNAMESE_TONES,
  type VietnameseTone,
} from "@/src/lib/text-processing/tones";

export type Tone = PinyinTone | VietnameseTone;

/** `text` has no tone mark. */
type ToneSyllable = { text: string; acceptedTones: Tone[] };

export type ToneQuestion = {
  mode: "tones";
  word: StudyWord;
  syllables: ToneSyllable[];
  options: readonly Tone[];
};

export function createToneQuestion(word: StudyWord): ToneQuestion {
  if (word.entry.lang === "zh") {
    return { mode: "tones", word, syllables: listChineseSyllables(word), options: PINYIN_TONES };
  }
  const syllables = parseVietnameseSyllables(word.entry.headword).map(({ text, tone }) => ({
    text: removeToneMarks(text),
    acceptedTones: [tone],
  }));
  return { mode: "tones", word, syllables, options: VIETNAMESE_TONES };
}

export function checkTones({ syllables }: ToneQuestion, tones: (Tone | undefined)[]): boolean {
  return syllables.every(({ acceptedTones }, index) =>
    acceptedTones.some((tone) => tone === tones[index]),
  );
}

/** Each syllable accepts its written tone and the tone that it is spoken with before the next one. */
export function listChineseSyllables({ entry, reading }: StudyWord): ToneSyllable[] {
  // In an ordinal, a larger number or a date, 一 keeps its first tone.
  const characters = entry.headword.replace(/(?<=[第十])一|一(?=[月号楼])/g, "1");
  return parsePinyinSyllables(reading ?? "").map(({ text, tone }, index, syllables) => {
    const spokenTone = getSandhiTone(characters[index], tone, syllables[index + 1]?.tone);
    return { text: removeToneMarks(text), acceptedTones: spokenTone ? [tone, spokenTone] : [tone] };
  });
}

function getSandhiTone(
  character: string | undefined,
  tone: PinyinTone,
  nextTone: PinyinTone | undefined,
): PinyinTone | undefined {
  if (tone === 3 && nextTone === 3) {
    return 2;
  }
  if (nextTone === 4 && (character === "一" || character === "不")) {
    return 2;
  }
  return character === "一" && nextTone !== undefined && nextTone < 4 ? 4 : undefined;
}
