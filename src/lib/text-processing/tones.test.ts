import { parsePinyinSyllables, parseVietnameseSyllables } from "./tones";

it.each([
  ["mā má mǎ mà ma", [1, 2, 3, 4, 5]],
  ["lǚ xíng", [3, 2]],
  ["Ōu zhōu", [1, 1]],
  ["nǎr", [3]],
])("parsePinyinSyllables reads the tones of %s", (reading, expectedTones) => {
  expect(parsePinyinSyllables(reading).map(({ tone }) => tone)).toEqual(expectedTones);
});

it.each([
  ["ma mà má mả mã mạ", ["ngang", "huyền", "sắc", "hỏi", "ngã", "nặng"]],
  ["ăn cơm", ["ngang", "ngang"]],
  ["tiếng Việt", ["sắc", "nặng"]],
])("parseVietnameseSyllables reads the tones of %s", (word, expectedTones) => {
  expect(parseVietnameseSyllables(word).map(({ tone }) => tone)).toEqual(expectedTones);
});
