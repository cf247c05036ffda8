/** 5 is the neutral tone. */
export const PINYIN_TONES = [1, 2, 3, 4, 5] as const;
export const VIETNAMESE_TONES = ["ngang", "huyền", "sắc", "hỏi", "ngã", "nặng"] as const;

export type PinyinTone = (typeof PINYIN_TONES)[number];
export type VietnameseTone = (typeof VIETNAMESE_TONES)[number];

export type Syllable<Tone> = { text: string; tone: Tone };

const PINYIN_TONES_BY_MARK: Record<string, PinyinTone> = {
  "\u0304": 1,
  "\u0301": 2,
  "\u030C": 3,
  "\u0300": 4,
};

const VIETNAMESE_TONES_BY_MARK: Record<string, VietnameseTone> = {
  "\u0300": "huyền",
  "\u0301": "sắc",
  "\u0309": "hỏi",
  "\u0303": "ngã",
  "\u0323": "nặng",
};

/** Pitch from start to end, from 1 (low) to 5 (high). Vietnamese follows the Hanoi accent. */
export const TONE_CONTOURS: Record<PinyinTone | VietnameseTone, number[]> = {
  1: [5, 5],
  2: [3, 5],
  3: [2, 1, 4],
  4: [5, 1],
  5: [3, 3],
  ngang: [3, 3],
  huyền: [2, 1],
  sắc: [3, 5],
  hỏi: [3, 1, 3],
  ngã: [3, 2, 5],
  nặng: [3, 1],
};

/** Splits a reading that has a space between syllables, such as "yín háng". */
export function parsePinyinSyllables(reading: string): Syllable<PinyinTone>[] {
  return parseSyllables(reading, PINYIN_TONES_BY_MARK, 5);
}

export function parseVietnameseSyllables(word: string): Syllable<VietnameseTone>[] {
  return parseSyllables(word, VIETNAMESE_TONES_BY_MARK, "ngang");
}

/** Removes the tone marks of pinyin and Vietnamese, and keeps the other diacritics (ü, ơ, â). */
export function removeToneMarks(text: string): string {
  return Array.from(text.normalize("NFD"))
    .filter(
      (character) => !(character in PINYIN_TONES_BY_MARK || character in VIETNAMESE_TONES_BY_MARK),
    )
    .join("")
    .normalize("NFC");
}

function parseSyllables<Tone>(
  text: string,
  tonesByMark: Record<string, Tone>,
  unmarkedTone: Tone,
): Syllable<Tone>[] {
  return text.split(/[\s-]+/).map((syllable) => {
    const tones = Array.from(syllable.normalize("NFD"), (character) => tonesByMark[character]);
    return { text: syllable, tone: tones.find((tone) => tone !== undefined) ?? unmarkedTone };
  });
}
