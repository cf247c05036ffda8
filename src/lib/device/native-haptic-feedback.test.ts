import { impactAsync } from "expo-haptics";

import { nativeHapticFeedback } from "./native-haptic-feedback";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));

it.each([
  ["again", "heavy"],
  ["hard", "medium"],
  ["good", "light"],
])("plays %s as a %s impact", (rating, expectedStyle) => {
  nativeHapticFeedback.playRatingFeedback(rating);

  expect(impactAsync).toHaveBeenCalledWith(expectedStyle);
});
