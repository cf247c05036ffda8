import fc from "fast-check";

import cases from "@/test/cases/query-keys.json";

import { detectLanguage, getQueryKeys, normalizeText } from "./query-keys";

describe.each(cases)("$name", ({ query, expectedKeys, expectedLang }) => {
  it("has the same keys as on the server", () => {
    expect(getQueryKeys(query)).toEqual(expectedKeys);
  });

  it("has the same language as on the server", () => {
    expect(detectLanguage(query)).toBe(expectedLang);
  });
});

it("normalizeText is idempotent", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    { numRuns: 1000 },
  );
});
