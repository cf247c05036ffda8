import Papa from "papaparse";

import { BANK_ZH } from "@/test/entries";
import { createTestStudyWord, PROFILE, TIME_ZONE } from "@/test/factories";

import { CSV_COLUMNS, renderAnkiText, renderCsv } from "./export-words";

const WORD = createTestStudyWord(BANK_ZH);
const CSV_OPTIONS = { headers: CSV_COLUMNS, formatState: (state) => state, timeZone: TIME_ZONE };

function readCsvRow(word) {
  return Papa.parse(renderCsv([word], CSV_OPTIONS), { header: true }).data[0];
}

function readAnkiNote(word) {
  return Papa.parse(renderAnkiText([word], PROFILE, TIME_ZONE), { delimiter: "\t", comments: "#" })
    .data[0];
}

describe("renderCsv", () => {
  it("starts with a byte order mark for Excel", () => {
    expect(renderCsv([WORD], CSV_OPTIONS)).toMatch(/^\uFEFFword,/);
  });

  it("writes each column", () => {
    expect(readCsvRow(WORD)).toEqual({
      word: "银行",
      language: "zh",
      reading: "yín háng",
      meaning: "nhà băng",
      example: "银行五点关门。",
      state: "new",
      due: "2027-03-10",
    });
  });

  it.each(["=1+1", "+84", "-ing", "@home", "=A1\n+A2"])(
    "makes the cell %j text in a spreadsheet",
    (meaning) => {
      expect(readCsvRow({ ...WORD, meaning }).meaning).toBe(`'${meaning}`);
    },
  );
});

describe("renderAnkiText", () => {
  it("writes a front, a back and tags", () => {
    expect(readAnkiNote(WORD)).toEqual([
      "银行",
      "<div>yín háng</div><div>nhà băng</div><div>银行五点关门。</div><div>Ngân hàng đóng cửa lúc năm giờ.</div>",
      "kumquat::zh kumquat::state::new kumquat::due::2027-03-10",
    ]);
  });

  it("keeps markup and tabs in a field as text", () => {
    expect(readAnkiNote({ ...WORD, meaning: "<b>\t&" })[1]).toContain(
      "<div>&lt;b&gt;\t&amp;</div>",
    );
  });
});
