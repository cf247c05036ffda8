import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { Rating } from "@/src/lib/api/generated";
import { logBackgroundError } from "@/src/lib/log-background-error";

import type { HapticFeedback } from "./types";

const IMPACT_STYLES: Record<Rating, ImpactFeedbackStyle> = {
  again: ImpactFeedbackStyle.Heavy,
  hard: ImpactFeedbackStyle.Medium,
  good: ImpactFeedbackStyle.Light,
};

export const nativeHapticFeedback: HapticFeedback = {
  playRatingFeedback(rating) {
    impactAsync(IMPACT_STYLES[rating]).catch(logBackgroundError);
  },
};
