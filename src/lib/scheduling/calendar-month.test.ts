import { addLocalMonths, listMonthWeeks } from "./calendar-month";

it("addLocalMonths crosses a year", () => {
  expect(addLocalMonths("2027-01", -1)).toBe("2026-12");
});

it.each([
  ["2027-02", "2027-02-01", "2027-02-28"],
  ["2027-08", "2027-07-26", "2027-09-05"],
  ["2028-02", "2028-01-31", "2028-03-05"],
])("listMonthWeeks covers %s from Monday %s to Sunday %s", (month, expectedFirst, expectedLast) => {
  const dates = listMonthWeeks(month).flat();

  expect([dates[0], dates.at(-1)]).toEqual([expectedFirst, expectedLast]);
});
