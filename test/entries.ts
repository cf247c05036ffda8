import { createEntry, createSearchKey, createSense } from "./factories";

export function createExample(text: string, translations: object, fields = {}) {
  return { text, translations, reading: null, origin: "dictionary", ...fields };
}

export const BANK_CARD_ZH = createEntry("银行卡", { lang: "zh", reading: "yín háng kǎ" });

export const SILVER_ZH = createEntry("银", { lang: "zh", reading: "yín" });

export const BANK_ZH = createEntry("银行", {
  lang: "zh",
  reading: "yín háng",
  traditional: "銀行",
  sinoVietnamese: "ngân hàng",
  senses: [
    createSense("银行", {
      classifier: "家",
      definitions: {
        zh: "存钱和贷款的机构。",
        vi: "Nơi gửi và vay tiền.",
        en: "A business that keeps money.",
      },
      equivalents: { zh: [], vi: ["nhà băng"], en: ["bank"] },
      examples: [
        createExample(
          "银行五点关门。",
          { vi: "Ngân hàng đóng cửa lúc năm giờ.", en: "The bank closes at five." },
          { reading: "Yínháng wǔ diǎn guānmén." },
        ),
        createExample("她在银行工作。", {
          vi: "Chị ấy làm ở ngân hàng.",
          en: "She works at a bank.",
        }),
      ],
    }),
  ],
  relations: [
    { kind: "collocation", text: "银行卡", targetEntryId: BANK_CARD_ZH.id },
    { kind: "related", text: "利息", targetEntryId: null },
  ],
  characters: [
    { text: "银", entryId: SILVER_ZH.id },
    { text: "行", entryId: null },
  ],
  searchKeys: [
    createSearchKey("銀行", "spelling", { isWrittenForm: true }),
    createSearchKey("yinhang22"),
    createSearchKey("yinhang"),
    createSearchKey("bank", "equivalent"),
  ],
});

export const LONG_ZH = createEntry("长", {
  lang: "zh",
  reading: "cháng",
  senses: [
    createSense("long", {
      pos: "adjective",
      equivalents: { zh: [], vi: ["dài"], en: ["long"] },
      examples: [
        createExample("这条路很长。", { vi: "Con đường này rất dài.", en: "This road is long." }),
      ],
    }),
    createSense("grow", {
      pos: "verb",
      reading: "zhǎng",
      equivalents: { zh: [], vi: ["lớn lên"], en: ["grow"] },
      examples: [
        createExample("孩子长高了。", { vi: "Đứa bé đã cao lên.", en: "The child has grown." }),
      ],
    }),
  ],
  searchKeys: [createSearchKey("chang"), createSearchKey("zhang")],
});

export const BANK_EN = createEntry("bank", {
  reading: "bæŋk",
  senses: [
    createSense("bank", {
      equivalents: { zh: ["银行"], vi: ["ngân hàng"], en: [] },
      examples: [
        createExample("Is the bank open?", { zh: "银行开门了吗？", vi: "Ngân hàng mở cửa chưa?" }),
      ],
    }),
    createSense("river bank", { equivalents: { zh: ["岸"], vi: ["bờ"], en: [] } }),
  ],
  searchKeys: [createSearchKey("banks", "spelling", { isWrittenForm: true })],
});

export const ROAD_VI = createEntry("đường", {
  lang: "vi",
  senses: [
    createSense("đường", {
      equivalents: { zh: ["路"], vi: [], en: ["road"] },
      examples: [
        createExample("Đường này đông quá.", { zh: "这条路太挤了。", en: "This road is so busy." }),
      ],
    }),
  ],
  searchKeys: [createSearchKey("duong")],
});

export const ENTRIES = [BANK_ZH, BANK_CARD_ZH, SILVER_ZH, LONG_ZH, BANK_EN, ROAD_VI];

/** Unrelated words of one language, each with an example. */
export const ANIMALS_EN = Object.entries({ cat: "mèo", dog: "chó", fish: "cá", bird: "chim" }).map(
  ([headword, meaning]) => {
    const sense = createSense(headword, {
      equivalents: { zh: [], vi: [meaning], en: [] },
      examples: [createExample(`The ${headword} is asleep.`, { vi: `Con ${meaning} đang ngủ.` })],
    });
    return createEntry(headword, { senses: [sense] });
  },
);
