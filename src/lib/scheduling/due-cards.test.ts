import fc from "fast-check";

import { createEntry, createSavedWord, getInstantAfter, NOW } from "@/test/factories";

import { summarizeDueCards } from "./due-cards";

it("summarizeDueCards finds the first two words of a stable sort by due time", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -3, max: 3 })), (dayOffsets) => {
      const words = dayOffsets.map((days, index) =>
        createSavedWord(createEntry(`word${index}`), { dueAt: getInstantAfter({ days }) }),
      );
      const [firstWord, secondWord] = words.toSorted((first, second) =>
        first.card.dueAt.localeCompare(second.card.dueAt),
      );

      const { earliestWord, secondEarliestWord } = summarizeDueCards(words, NOW);

      expect([earliestWord, secondEarliestWord]).toEqual([firstWord, secondWord]);
    }),
  );
});
