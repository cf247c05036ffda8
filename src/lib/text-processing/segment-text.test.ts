/** @jest-environment node */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";

import fc from "fast-check";
import { parse as parseYaml } from "yaml";

import vietnameseCompounds from "@/assets/word-lists/vietnamese-compounds.json";
import { createTextArbitrary, languageArbitrary } from "@/test/reading-fixtures";

import { segmentText } from "./segment-text";

function formatSegments(text, lang) {
  return segmentText(text, lang)
    .map((segment) => segment.text)
    .join("/");
}

function listSplitWords(words, lang) {
  return words.filter((word) => formatSegments(word, lang) !== word);
}

function readLibraryWords(lang) {
  const directory = `server/kumquat/library/data/${lang}`;
  return readdirSync(directory)
    .flatMap((name) =>
      parseYaml(readFileSync(`${directory}/${name}`, "utf8"), { schema: "failsafe" }),
    )
    .filter((entry) => entry.senses.some((sense) => sense.pos !== "phrase"));
}

it.each([
  ["我明天去银行取钱", "我/明天/去/银行/取/钱"],
  ["我明天去銀行取錢", "我/明天/去/銀行/取/錢"],
  ["研究生命的起源", "研究/生命/的/起源"],
  ["我想去日本旅游", "我/想/去/日本/旅游"],
  ["她买了一本书", "她/买/了/一/本/书"],
  ["這裡和這裏", "這裡/和/這裏"],
  ["效果显著，別著急", "效果/显著/別/著急"],
  ["很\u2F45便", "很/\u2F45便"],
  ["银，行", "银/行"],
])("splits the Chinese %s", (text, expected) => {
  expect(formatSegments(text, "zh")).toBe(expected);
});

it.each([
  ["Tôi là sinh viên.", "Tôi/là/sinh viên"],
  ["SINH VIÊN", "SINH VIÊN"],
  ["học tiếng Việt".normalize("NFD"), "học/tiếng Việt".normalize("NFD")],
  ["hoà bình, hòa bình", "hoà bình/hòa bình"],
  ["lí do, lý do", "lí do/lý do"],
  ["sinh\u00A0viên", "sinh\u00A0viên"],
  ["sinh, viên", "sinh/viên"],
  ["sinh\nviên", "sinh/viên"],
])("joins the Vietnamese %j", (text, expected) => {
  expect(formatSegments(text, "vi")).toBe(expected);
});

it.each([
  ["Don't send an e-mail.", "Don't/send/an/e-mail"],
  ["‘It’s late’—go - now", "It’s/late/go/now"],
  ["3.5 kg, 1,000 m.", "3.5/kg/1,000/m"],
  [" … 😀 ", ""],
])("splits the English %j", (text, expected) => {
  expect(formatSegments(text, "en")).toBe(expected);
});

it.each(["zh", "vi", "en"])("splits mixed text when lang is %s", (lang) => {
  expect(formatSegments("学生是sinh viên，我用iPhone写e-mail", lang)).toBe(
    "学生/是/sinh viên/我/用/iPhone/写/e-mail",
  );
});

describe("for any text", () => {
  function checkSegments(assertProperty) {
    fc.assert(
      fc.property(createTextArbitrary(), languageArbitrary, (text, lang) =>
        assertProperty(segmentText(text, lang), text),
      ),
    );
  }

  it("matches the text at each offset", () => {
    checkSegments((segments, text) => {
      for (const segment of segments) {
        expect(text.startsWith(segment.text, segment.startIndex)).toBe(true);
      }
    });
  });

  it("returns non-empty segments in order, without overlap", () => {
    checkSegments((segments) => {
      let endIndex = 0;
      for (const { text, startIndex } of segments) {
        expect(text).not.toBe("");
        expect(startIndex).toBeGreaterThanOrEqual(endIndex);
        endIndex = startIndex + text.length;
      }
    });
  });

  it("drops no letter", () => {
    // Babel would expand a literal with its own Unicode version, which may differ from the engine's.
    const letters = new RegExp("\\p{L}", "gu");
    checkSegments((segments, text) => {
      const joinedText = segments.map((segment) => segment.text).join("");
      expect(joinedText.match(letters)).toEqual(text.match(letters));
    });
  });
});

describe("the word lists", () => {
  it("keep each Chinese library word whole, simplified and traditional", () => {
    const words = readLibraryWords("zh").flatMap((entry) => [entry.headword, entry.traditional]);

    expect(words.length).toBeGreaterThan(1000);
    expect(listSplitWords(words, "zh")).toEqual([]);
  });

  it("keep each Vietnamese library word whole", () => {
    const words = readLibraryWords("vi").map((entry) => entry.headword);

    expect(words.length).toBeGreaterThan(500);
    expect(listSplitWords(words, "vi")).toEqual([]);
  });

  it("join at least 4,000 Vietnamese compounds", () => {
    expect(new Set(vietnameseCompounds).size).toBeGreaterThanOrEqual(4000);
    expect(listSplitWords(vietnameseCompounds, "vi")).toEqual([]);
  });

  it("load on first use, on plain Node", () => {
    const script = `
      const { segmentText } = require("./src/lib/text-processing/segment-text");
      for (const text of ["bank", "ngân hàng", "银行"]) {
        const wordCount = segmentText(text, "en").length;
        const paths = Object.keys(require.cache).join();
        console.log([wordCount, /vietnamese-compounds/.test(paths), /chinese-word/.test(paths)].join());
      }`;

    const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script]);

    expect(String(output)).toBe("1,false,false\n1,true,false\n1,true,true\n");
  });
});
