import * as v from "valibot";

import {
  vCardSchedule,
  vLanguage,
  vRating,
  vLookupSummary,
  vReminderSetting,
} from "@/src/lib/api/generated/valibot.gen";

const reviewSchema = v.object({
  id: v.string(),
  cardId: v.string(),
  rating: vRating,
  reviewedAt: v.string(),
  localDate: v.string(),
  previousCard: vCardSchedule,
});

const profileFieldsSchema = v.partial(
  v.object({
    nativeLang: vLanguage,
    targetLang: vLanguage,
    uiLang: vLanguage,
    timezone: v.string(),
  }),
);

/** Everything that a learner can change, in the form in which the queue stores it. */
export const changeSchema = v.variant("type", [
  v.object({
    type: v.literal("saveWord"),
    entryId: v.string(),
    senseId: v.nullable(v.string()),
    changedAt: v.string(),
  }),
  v.object({ type: v.literal("deleteWord"), entryId: v.string(), changedAt: v.string() }),
  v.object({ type: v.literal("addReview"), entryId: v.string(), review: reviewSchema }),
  v.object({ type: v.literal("undoReview"), entryId: v.string(), review: reviewSchema }),
  v.object({ type: v.literal("addLookup"), lookup: vLookupSummary }),
  v.object({ type: v.literal("updateProfile"), fields: profileFieldsSchema }),
  v.object({
    type: v.literal("replaceReminderSetting"),
    setting: v.omit(vReminderSetting, ["pushToken"]),
  }),
  v.object({ type: v.literal("registerPushToken"), pushToken: v.string() }),
]);

export type Change = v.InferOutput<typeof changeSchema>;
export type ReviewChange = Extract<Change, { type: "addReview" }>;
