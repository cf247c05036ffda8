import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CardSchedule, Rating } from "@/src/lib/api/generated";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { usePalette } from "@/src/lib/contexts/theme-context";
import { roundInterval } from "@/src/lib/scheduling/round-interval";
import { RATINGS, scheduleCard } from "@/src/lib/scheduling/schedule-card";
import { BORDER_RADIUS, RATING_TINTS } from "@/src/lib/themes";

type Props = { card: CardSchedule; onRate: (rating: Rating) => void };

export function RatingButtons({ card, onRate }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const outcomes = scheduleCard(card, new Date());

  return (
    <View style={styles.row}>
      {RATINGS.map((rating) => {
        const tint = RATING_TINTS[rating];
        const { unit, count } = roundInterval(outcomes[rating].intervalDays);
        const label = t(`review.ratings.${rating}`);
        const interval = t(`intervals.${unit}`, { count });
        return (
          <Touchable
            key={rating}
            aria-label={`${label}, ${interval}`}
            onPress={() => onRate(rating)}
            style={[
              styles.button,
              { backgroundColor: palette[`${tint}Background`], borderColor: palette[tint] },
            ]}
          >
            <Text color={tint} isBold isCentered>
              {label}
            </Text>
            <Text variant="caption" color={tint} isCentered>
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  button: {
    flex: 1,
    minHeight: 60,
    justifyContent: "center",
    padding: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: BORDER_RADIUS,
  },
});
