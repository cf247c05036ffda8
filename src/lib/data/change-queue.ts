import * as v from "valibot";

import { type Change, changeSchema } from "./changes";
import type { RecordStorage } from "./record-storage";

const itemSchema = v.object({ sequence: v.number(), change: changeSchema });

type QueueItem = v.InferOutput<typeof itemSchema>;

/**
 * The learner's changes in the order made, one record each. A change is first unsent, then sent,
 * and is removed once a pull has brought its effect back from the server. A restart marks every
 * remaining change unsent again, which is safe because the server ignores repeats.
 */
export class ChangeQueue {
  private sentCount = 0;

  private constructor(
    private readonly records: RecordStorage,
    private readonly items: QueueItem[],
  ) {}

  static async load(records: RecordStorage): Promise<ChangeQueue> {
    const items = await records.readRecords(await records.listKeys(), itemSchema);
    items.sort((first, second) => first.sequence - second.sequence);
    return new ChangeQueue(records, items);
  }

  get unsentCount(): number {
    return this.items.length - this.sentCount;
  }

  listChanges(): Change[] {
    return this.items.map(({ change }) => change);
  }

  listUnsentChanges(): Change[] {
    return this.listChanges().slice(this.sentCount);
  }

  async appendChange(change: Change): Promise<void> {
    const item = { sequence: (this.items.at(-1)?.sequence ?? 0) + 1, change };
    await this.records.writeRecords([[String(item.sequence), item]]);
    this.items.push(item);
  }

  /** Marks the oldest `changeCount` unsent changes as sent. */
  markSent(changeCount: number): void {
    this.sentCount += changeCount;
  }

  async removeSentChanges(): Promise<void> {
    const sentItems = this.items.slice(0, this.sentCount);
    await this.records.removeRecords(sentItems.map(({ sequence }) => String(sequence)));
    this.items.splice(0, sentItems.length);
    this.sentCount -= sentItems.length;
  }
}
