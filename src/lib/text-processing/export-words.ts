import escapeHtml from "escape-html";
import Papa from "papaparse";

import type { CardState } from "@/src/lib/api/generated";
import { getTranslationLanguage, type LanguagePair } from "@/src/lib/languages";
import { getLocalDate } from "@/src/lib/scheduling/local-date";
import type { StudyWord } from "@/src/lib/study-word";

export const CSV_COLUMNS = [
  "word",
  "language",
  "reading",
  "meaning",
  "example",
  "state",
  "due",
] as const;

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

const ANKI_HEADERS = [
  "#separator:tab",
  "#html:true",
  "#notetype:Basic",
  "#deck:Kumquat",
  "#tags column:3",
];

type CsvOptions = {
  headers: string[];
  formatState: (state: CardState) => string;
  timeZone: string;
};

/** `headers` are the translations of `CSV_COLUMNS`. */
export function renderCsv(
  words: StudyWord[],
  { headers, formatState, timeZone }: CsvOptions,
): string {
  const rows = words.map(({ entry, sense, card, reading, meaning }) => [
    entry.headword,
    entry.lang,
    reading,
    meaning,
    sense.examples[0]?.text,
    formatState(card.state),
    getLocalDate(new Date(card.dueAt), timeZone),
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}

/** Renders notes of Anki's Basic type. A text file cannot carry a schedule, so tags record it. */
export function renderAnkiText(words: StudyWord[], pair: LanguagePair, timeZone: string): string {
  const rows = words.map((word) => {
    const { entry, card } = word;
    const tags = [
      entry.lang,
      `state::${card.state}`,
      `due::${getLocalDate(new Date(card.dueAt), timeZone)}`,
    ];
    return [
      escapeHtml(entry.headword),
      renderAnkiBack(word, pair),
      tags.map((tag) => `kumquat::${tag}`).join(" "),
    ];
  });
  const notes = Papa.unparse(rows, {
    delimiter: "\t",
    newline: "\n",
    escapeFormulae: FORMULA_START,
  });
  return `${[...ANKI_HEADERS, notes].join("\n")}\n`;
}

function renderAnkiBack({ entry, sense, reading, meaning }: StudyWord, pair: LanguagePair): string {
  const example = sense.examples[0];
  const translation = example?.translations[getTranslationLanguage(entry.lang, pair)];
  return [reading, meaning, example?.text, translation]
    .map((line) => (line ? `<div>${escapeHtml(line)}</div>` : ""))
    .join("");
}
