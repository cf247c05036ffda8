import cases from "@/test/cases/record-ids.json";

import { getRecordIds } from "./record-ids";

it.each(cases)(
  "getRecordIds agrees with the server for entry $entryId",
  ({ userId, entryId, ...expectedIds }) => {
    expect(getRecordIds(userId, entryId)).toEqual(expectedIds);
  },
);
