/** Records a failure of background work that the learner cannot act on. */
export function logBackgroundError(error: unknown): void {
  console.warn(error);
}
