import { getApiErrorCode } from "@/src/lib/api/errors";
import type { KumquatApi } from "@/src/lib/api/generated";

import type { Change, ReviewChange } from "./changes";

const MAX_REVIEW_BATCH_SIZE = 500;

type SendResult = { sentCount: number; rejectedCount: number };

/**
 * Sends the first of `changes`, or the leading run of reviews as one batch. Throws if the request
 * may succeed later. A change that the server refuses permanently counts as sent and rejected.
 */
export async function sendLeadingChanges(api: KumquatApi, changes: Change[]): Promise<SendResult> {
  const [firstChange] = changes;
  const reviews = takeLeadingReviews(changes);
  try {
    if (firstChange && firstChange.type !== "addReview") {
      await sendChange(api, firstChange);
      return { sentCount: 1, rejectedCount: 0 };
    }
    return await sendReviews(api, reviews);
  } catch (error) {
    if (!isPermanentRejection(error)) {
      throw error;
    }
    // One malformed row fails a whole batch. Sending rows singly drops that row alone.
    return reviews.length > 1
      ? sendLeadingChanges(api, reviews.slice(0, 1))
      : { sentCount: 1, rejectedCount: 1 };
  }
}

/** Judges by the API's error code, because a 404 or 422 status may also come from a proxy. */
function isPermanentRejection(error: unknown): boolean {
  const code = getApiErrorCode(error);
  return code === "invalid_request" || code === "not_found";
}

function takeLeadingReviews(changes: Change[]): ReviewChange[] {
  const reviews: ReviewChange[] = [];
  for (const change of changes.slice(0, MAX_REVIEW_BATCH_SIZE)) {
    if (change.type !== "addReview") {
      break;
    }
    reviews.push(change);
  }
  return reviews;
}

async function sendReviews(api: KumquatApi, changes: ReviewChange[]): Promise<SendResult> {
  const { data } = await api.submitReviews({ body: changes.map(({ review }) => review) });
  const rejectedResults = data.results.filter(({ status }) => status === "rejected");
  return { sentCount: changes.length, rejectedCount: rejectedResults.length };
}

function sendChange(api: KumquatApi, change: Exclude<Change, ReviewChange>): Promise<unknown> {
  switch (change.type) {
    case "saveWord":
      return api.saveWord({
        path: { entryId: change.entryId },
        body: { senseId: change.senseId, changedAt: change.changedAt },
      });
    case "deleteWord":
      return api.deleteSavedWord({
        path: { entryId: change.entryId },
        query: { changedAt: change.changedAt },
      });
    case "undoReview":
      return api.undoReview({ path: { id: change.review.id } });
    case "addLookup":
      return api.createLookup({ body: change.lookup });
    case "updateProfile":
      return api.updateProfile({ body: change.fields });
    case "replaceReminderSetting":
      return api.replaceReminderSetting({ body: change.setting });
    case "registerPushToken":
      return api.registerPushToken({ body: { pushToken: change.pushToken } });
  }
}
