import { roundInterval } from "./round-interval";

it.each([
  [600 / 86_400, 10, "minute"],
  [1, 1, "day"],
  [3.5999, 3.6, "day"],
  [18.75, 19, "day"],
  [117, 3.8, "month"],
  [730, 2, "year"],
])("roundInterval expresses %d days as %d × %s", (intervalDays, count, unit) => {
  expect(roundInterval(intervalDays)).toEqual({ count, unit });
});
