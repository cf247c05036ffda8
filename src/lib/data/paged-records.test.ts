import fc from "fast-check";
import * as v from "valibot";

import { MemoryStorage } from "@/test/memory-storage";

import { PAGE_SIZE, PagedRecords } from "./paged-records";
import { RecordStorage } from "./record-storage";

async function loadCollection(storage) {
  const itemSchema = v.object({ id: v.string(), value: v.number() });
  const collection = new PagedRecords(new RecordStorage(storage, "test"), "items/", itemSchema);
  return { collection, items: await collection.loadItems() };
}

function createItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({ id: String(index), value: 0 }));
}

async function countBytesOfOneChange(itemCount) {
  const storage = new MemoryStorage();
  const { collection } = await loadCollection(storage);
  await collection.putItems(createItems(itemCount));
  storage.writtenByteCount = 0;
  await collection.putItems([{ id: "7", value: 1 }]);
  return storage.writtenByteCount;
}

it("loads the latest value of each item after any puts and removals", async () => {
  const ids = fc.uniqueArray(fc.nat(80).map(String), { maxLength: 40, size: "max" });

  await fc.assert(
    fc.asyncProperty(fc.array(fc.record({ ids, isRemoval: fc.boolean() })), async (steps) => {
      const storage = new MemoryStorage();
      const { collection } = await loadCollection(storage);
      const expectedItems = new Map();
      for (const [value, step] of steps.entries()) {
        const items = step.ids.map((id) => ({ id, value }));
        await (step.isRemoval ? collection.removeItems(step.ids) : collection.putItems(items));
        items.forEach((item) =>
          step.isRemoval ? expectedItems.delete(item.id) : expectedItems.set(item.id, item),
        );
      }

      expect(new Set((await loadCollection(storage)).items)).toEqual(
        new Set(expectedItems.values()),
      );
    }),
  );
});

it("writes as many bytes for a change among 10,000 items as among 100", async () => {
  expect(await countBytesOfOneChange(10_000)).toBe(await countBytesOfOneChange(100));
});

it("overwrites a corrupt page when its items are stored again", async () => {
  const storage = new MemoryStorage();
  const items = createItems(2 * PAGE_SIZE);
  await (await loadCollection(storage)).collection.putItems(items);
  const intactValues = new Map(storage.values);
  storage.corruptRecord("items/0");

  await (await loadCollection(storage)).collection.putItems(items);

  expect(storage.values).toEqual(intactValues);
});
