import { BANK_ZH, LONG_ZH, ROAD_VI } from "@/test/entries";
import { createEntry, createTestStudyWord } from "@/test/factories";

import { checkTones, createToneQuestion } from "./tone-question";

const SAME_ZH = createEntry("一样", { lang: "zh", reading: "yī yàng" });
const HELLO_ZH = createEntry("你好", { lang: "zh", reading: "nǐ hǎo" });
const JANUARY_ZH = createEntry("一月", { lang: "zh", reading: "yī yuè" });
const TRAVEL_ZH = createEntry("旅行", { lang: "zh", reading: "lǚ xíng" });

it.each([
  [TRAVEL_ZH, ["lü", "xing"]],
  [ROAD_VI, ["đương"]],
])("createToneQuestion hides only the tone marks (%#)", (entry, expectedTexts) => {
  const { syllables } = createToneQuestion(createTestStudyWord(entry));

  expect(syllables.map(({ text }) => text)).toEqual(expectedTexts);
});

it.each([
  ["accepts the written tones", BANK_ZH, 0, [2, 2], true],
  ["rejects one wrong tone", BANK_ZH, 0, [2, 4], false],
  ["accepts the spoken tone of 一", SAME_ZH, 0, [2, 4], true],
  ["accepts the spoken tone of a third tone before another", HELLO_ZH, 0, [2, 3], true],
  ["rejects a changed tone of 一 in a month", JANUARY_ZH, 0, [2, 4], false],
  ["uses the reading of the saved sense", LONG_ZH, 1, [3], true],
  ["accepts a Vietnamese tone", ROAD_VI, 0, ["huyền"], true],
])("checkTones %s", (_description, entry, senseIndex, tones, expectedResult) => {
  const question = createToneQuestion(createTestStudyWord(entry, senseIndex));

  expect(checkTones(question, tones)).toBe(expectedResult);
});
