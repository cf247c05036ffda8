import { detectTextLanguage, getWordLanguage, listTextWords, listWordParts } from "./text-words";

it("leaves numbers out of the words to look up", () => {
  expect(listTextWords("9:30 MP3", "en")).toEqual([{ text: "MP3", startIndex: 5, lang: "en" }]);
});

it.each([
  ["银行", "en", "zh"],
  ["iPhone", "zh", "en"],
  ["ban", "vi", "vi"],
  ["ban", "en", "en"],
  ["café", "en", "en"],
  ["sinh viên", "en", "vi"],
])("looks up %s of a %s text in %s", (word, textLang, expected) => {
  expect(getWordLanguage(word, textLang)).toBe(expected);
});

it.each([
  ["我用 iPhone 看书", "zh"],
  ["Hôm nay anh đi đâu?", "vi"],
  ["We ate phở and 饺子 in the old town.", "en"],
  [" 12 ", undefined],
])("detects the language of %j as %s", (text, expected) => {
  expect(detectTextLanguage(text)).toBe(expected);
});

it.each([
  ["取钱", "zh", ["取", "钱"]],
  ["火车站", "zh", ["火车", "车站", "火", "车", "站"]],
  ["sinh viên", "vi", ["sinh", "viên"]],
  ["well-known", "en", ["well", "known"]],
  ["teacher’s", "en", ["teacher"]],
  ["钱", "zh", []],
  ["don't", "en", []],
  ["?", "en", []],
])("lists the parts of %s", (word, lang, expected) => {
  expect(listWordParts(word, lang)).toEqual(expected);
});
