import { ENTRIES } from "@/test/entries";
import { createEntry, createTestStudyWord } from "@/test/factories";

import { checkTypedAnswer } from "./typing-question";

const CHINESE_READINGS = { 旅行: "lǚ xíng", 不错: "bù cuò", 谢谢: "xiè xie", 哪儿: "nǎr" };
const WORDS = [
  ...ENTRIES,
  ...Object.entries(CHINESE_READINGS).map(([headword, reading]) =>
    createEntry(headword, { lang: "zh", reading }),
  ),
].map((entry) => createTestStudyWord(entry));

it.each([
  ["银行", "银行", "correct"],
  ["銀行", "银行", "correct"],
  ["yín háng", "银行", "correct"],
  ["yin2hang2", "银行", "correct"],
  ["yinhang", "银行", "correct"],
  ["yin2hang", "银行", "correct"],
  ["xiexiè", "谢谢", "wrongTone"],
  ["yin2hang4", "银行", "wrongTone"],
  ["yinxing", "银行", "wrong"],
  ["", "银行", "wrong"],
  ["zhang3", "长", "wrong"],
  ["lv3xing2", "旅行", "correct"],
  ["luxing", "旅行", "wrongDiacritic"],
  ["búcuò", "不错", "correct"],
  ["xie4xie", "谢谢", "correct"],
  ["na3r", "哪儿", "correct"],
  [" Đường ".normalize("NFD"), "đường", "correct"],
  ["đướng", "đường", "wrongTone"],
  ["duong", "đường", "wrongDiacritic"],
  ["Bank", "bank", "correct"],
  ["banks", "bank", "wrong"],
])("checkTypedAnswer judges %j for %s as %s", (answer, headword, expectedVerdict) => {
  const word = WORDS.find(({ entry }) => entry.headword === headword);

  expect(checkTypedAnswer(word, answer)).toBe(expectedVerdict);
});
