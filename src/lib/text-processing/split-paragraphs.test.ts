import fc from "fast-check";

import { createTextArbitrary, languageArbitrary } from "@/test/reading-fixtures";

import { segmentText } from "./segment-text";
import { MAX_PARAGRAPH_LENGTH, splitParagraphs } from "./split-paragraphs";

const longLineArbitrary = createTextArbitrary(600).map((text) => text.replace(/[\r\n]/g, ""));

it("returns each non-blank line", () => {
  expect(splitParagraphs("One. Two\r\n\r\n  Three ", "en")).toEqual([
    { text: "One. Two", startIndex: 0 },
    { text: "Three", startIndex: 14 },
  ]);
});

it("cuts a long line after a sentence", () => {
  const paragraphs = splitParagraphs("他说：“我明天去银行取钱。”".repeat(40), "zh");

  expect(paragraphs.map(({ text }) => text.slice(-2))).toEqual(["。”", "。”", "。”"]);
});

it.each([
  ["zh", "图书馆银行明天"],
  ["vi", "sinh viên ngân hàng và "],
])("cuts no %s word in a line without punctuation", (lang, phrase) => {
  const text = phrase.repeat(200);
  const listWords = (part) => segmentText(part, lang).map((segment) => segment.text);

  const paragraphs = splitParagraphs(text, lang);

  expect(paragraphs.flatMap((paragraph) => listWords(paragraph.text))).toEqual(listWords(text));
});

it("drops nothing but white space", () => {
  fc.assert(
    fc.property(longLineArbitrary, languageArbitrary, (text, lang) => {
      const texts = splitParagraphs(text, lang).map((paragraph) => paragraph.text);
      expect(texts.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
  );
});

it("never exceeds MAX_PARAGRAPH_LENGTH", () => {
  fc.assert(
    fc.property(longLineArbitrary, languageArbitrary, (text, lang) => {
      for (const paragraph of splitParagraphs(text, lang)) {
        expect([...paragraph.text].length).toBeLessThanOrEqual(MAX_PARAGRAPH_LENGTH);
      }
    }),
  );
});
