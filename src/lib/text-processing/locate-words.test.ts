import fc from "fast-check";

import {
  createFrame,
  createLine,
  createRecognitionResult,
  createTextArbitrary,
  languageArbitrary,
} from "@/test/reading-fixtures";

import { locateWords } from "./locate-words";

function getFramesByWord(lang, ...lines) {
  const { words } = locateWords(createRecognitionResult(...lines), lang);
  return Object.fromEntries(words.map((word) => [word.text, word.frames]));
}

it("divides a whole-line element among its words", () => {
  expect(getFramesByWord("zh", createLine("我明天去银行。", createFrame(10, 5, 70, 10)))).toEqual({
    我: [createFrame(10, 5, 10, 10)],
    明天: [createFrame(20, 5, 20, 10)],
    去: [createFrame(40, 5, 10, 10)],
    银行: [createFrame(50, 5, 20, 10)],
  });
});

it("gives a Latin letter half the width of a Han character", () => {
  const frames = getFramesByWord("zh", createLine("ICBC银行", createFrame(0, 0, 40, 10)));

  expect(frames["银行"]).toEqual([createFrame(20, 0, 20, 10)]);
});

it.each([
  ["vi", "sinh viên", ["sinh", "viên"]],
  ["zh", "银行", ["银", "行"]],
])("joins two %s elements into one box", (lang, word, [firstText, secondText]) => {
  const line = createLine(word, createFrame(0, 0, 100, 20), [
    { text: firstText, frame: createFrame(5, 2, 40, 16) },
    { text: secondText, frame: createFrame(55, 0, 40, 18) },
  ]);

  expect(getFramesByWord(lang, line)).toEqual({ [word]: [createFrame(5, 0, 90, 18)] });
});

it("gives a wrapped word a box on each line", () => {
  const frames = getFramesByWord(
    "zh",
    createLine("我们明天下午去银", createFrame(0, 0, 80, 10)),
    createLine("行。", createFrame(0, 20, 20, 10)),
  );

  expect(frames["银行"]).toEqual([createFrame(70, 0, 10, 10), createFrame(0, 20, 10, 10)]);
});

it("joins a word that is hyphenated at the end of a line", () => {
  const frames = getFramesByWord(
    "en",
    createLine("she opened the big dictio-", createFrame(0, 0, 260, 20)),
    createLine("nary", createFrame(0, 30, 40, 20)),
  );

  expect(frames.dictionary.map((frame) => frame.top)).toEqual([0, 30]);
});

it("keeps the short lines of a list apart", () => {
  const lines = ["cá", "nhân"].map((text) => createLine(text, createFrame(0, 0, 40, 10)));

  expect(locateWords(createRecognitionResult(...lines), "vi").text).toBe("cá\nnhân");
});

it("divides a column of Chinese from the top", () => {
  const frames = getFramesByWord("zh", createLine("我去银行", createFrame(0, 0, 10, 40)));

  expect(frames["银行"]).toEqual([createFrame(0, 20, 10, 20)]);
});

it.each([
  [90, [10, 0, 10, 40, 0, 40, 0, 0], createFrame(0, 20, 10, 20)],
  [180, [40, 10, 0, 10, 0, 0, 40, 0], createFrame(0, 0, 20, 10)],
  [270, [0, 40, 0, 0, 10, 0, 10, 40], createFrame(0, 0, 10, 20)],
])("follows text that is rotated by %i degrees", (_degrees, coordinates, expected) => {
  const cornerPoints = [0, 2, 4, 6].map((index) => ({
    x: coordinates[index],
    y: coordinates[index + 1],
  }));
  const line = { ...createLine("我去银行", createFrame(0, 0, 40, 40), []), cornerPoints };

  expect(getFramesByWord("zh", line)["银行"]).toEqual([expected]);
});

it("divides the line's frame if an element has none", () => {
  const line = createLine("the bank", createFrame(5, 0, 75, 10), [
    { text: "the" },
    { text: "bank" },
  ]);

  expect(getFramesByWord("en", line).bank).toEqual([createFrame(40, 0, 40, 10)]);
});

it("keeps the words of a line that has no frame at all", () => {
  expect(getFramesByWord("zh", createLine("银行", undefined))).toEqual({ 银行: [] });
});

it("puts each word's box inside its line's box", () => {
  const tolerance = 1e-6;
  const coordinate = fc.nat(4000);
  const frame = fc.record({
    left: coordinate,
    top: coordinate,
    width: coordinate,
    height: coordinate,
  });
  const point = fc.record({ x: coordinate, y: coordinate });
  const element = fc.record(
    { text: createTextArbitrary(8), frame, cornerPoints: fc.tuple(point, point, point, point) },
    { requiredKeys: ["text"] },
  );

  fc.assert(
    fc.property(frame, fc.array(element), languageArbitrary, (lineFrame, elements, lang) => {
      const line = createLine(elements.map(({ text }) => text).join(" "), lineFrame, elements);
      for (const { frames } of locateWords(createRecognitionResult(line), lang).words) {
        const [{ left, top, width, height }] = frames;
        expect(left).toBeGreaterThanOrEqual(lineFrame.left);
        expect(top).toBeGreaterThanOrEqual(lineFrame.top);
        expect(left + width).toBeLessThanOrEqual(lineFrame.left + lineFrame.width + tolerance);
        expect(top + height).toBeLessThanOrEqual(lineFrame.top + lineFrame.height + tolerance);
      }
    }),
  );
});
