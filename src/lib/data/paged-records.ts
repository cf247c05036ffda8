import { Mutex } from "async-mutex";
import * as v from "valibot";

import type { RecordStorage } from "./record-storage";

export const PAGE_SIZE = 16;

/**
 * A collection stored as records of up to `PAGE_SIZE` items, so that changing an item writes the
 * same amount however many there are. One record for each item would not achieve that: AsyncStorage
 * on iOS keeps all values under 1 KB in a single file, which it rewrites for each of them.
 */
export class PagedRecords<Item extends { id: string }> {
  private readonly pages = new Map<number, Item[]>();
  private readonly pageIndexesById = new Map<string, number>();
  private readonly writeMutex = new Mutex();

  constructor(
    private readonly records: RecordStorage,
    private readonly keyPrefix: string,
    private readonly itemSchema: v.GenericSchema<unknown, Item>,
  ) {}

  /** Returns the stored items. Must precede any write. */
  async loadItems(): Promise<Item[]> {
    const pageSchema = v.object({ index: v.number(), items: v.array(this.itemSchema) });
    const pages = await this.records.readRecords(
      await this.records.listKeys(this.keyPrefix),
      pageSchema,
    );
    for (const { index, items } of pages.sort((first, second) => first.index - second.index)) {
      // A write that failed part-way can leave an outdated copy of an item on a later page.
      this.setPage(
        index,
        items.filter(({ id }) => !this.pageIndexesById.has(id)),
      );
    }
    return Array.from(this.pages.values()).flat();
  }

  /** Replaces each item on its page, or adds it to the first page with room. */
  putItems(items: Item[]): Promise<void> {
    return this.editPages((getPage, changedPages) => {
      let openPageIndex = 0;
      for (const item of items) {
        while (getPage(openPageIndex).length >= PAGE_SIZE) {
          openPageIndex += 1;
        }
        const index = this.pageIndexesById.get(item.id) ?? openPageIndex;
        changedPages.set(index, [...omitItem(getPage(index), item.id), item]);
      }
    });
  }

  removeItems(ids: string[]): Promise<void> {
    return this.editPages((getPage, changedPages) => {
      for (const id of ids) {
        const index = this.pageIndexesById.get(id);
        if (index !== undefined) {
          changedPages.set(index, omitItem(getPage(index), id));
        }
      }
    });
  }

  /** Stores the pages that `edit` puts in `changedPages`. They take effect only if that succeeds. */
  private editPages(
    edit: (getPage: (index: number) => Item[], changedPages: Map<number, Item[]>) => void,
  ): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const changedPages = new Map<number, Item[]>();
      edit((index) => changedPages.get(index) ?? this.pages.get(index) ?? [], changedPages);
      await this.records.writeRecords(
        Array.from(changedPages, ([index, items]) => [this.keyPrefix + index, { index, items }]),
      );
      changedPages.forEach((items, index) => this.setPage(index, items));
    });
  }

  private setPage(index: number, items: Item[]): void {
    this.pages.get(index)?.forEach(({ id }) => this.pageIndexesById.delete(id));
    items.forEach(({ id }) => this.pageIndexesById.set(id, index));
    this.pages.set(index, items);
  }
}

function omitItem<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
