import fc from "fast-check";
import seedrandom from "seedrandom";

import { shuffleItems } from "./random";

it("shuffleItems keeps each item exactly once", () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), fc.string(), (items, seed) => {
      expect(shuffleItems(items, seedrandom(seed)).sort()).toEqual([...items].sort());
    }),
  );
});
