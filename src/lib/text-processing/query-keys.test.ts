import fc from "fast-check";

import cases from "@/test/cases/query-keys.json";
import variantCases from "@/test/cases/query-variants.json";

import { detectLanguage, getQueryKeys, getQueryVariants, normalizeText } from "./query-keys";

describe.each(cases)("$name", ({ query, expectedKeys, expectedLang }) => {
  it("has the same keys as on the server", () => {
    expect(getQueryKeys(query)).toEqual(expectedKeys);
  });

  it("has the same language as on the server", () => {
    expect(detectLanguage(query)).toBe(expectedLang);
  });
});

it.each(variantCases)(
  "$query has the same variants as on the server",
  ({ query, expectedVariants }) => {
    expect(getQueryVariants(query)).toEqual(expectedVariants);
  },
);

it("normalizeText is idempotent", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    { numRuns: 1000 },
  );
});
