import { useQuery, useQueryClient } from "@tanstack/react-query";
import * as v from "valibot";

import { useServices } from "@/src/lib/contexts/services-context";
import { RecordStorage } from "@/src/lib/data/record-storage";
import { DEVICE_QUERY_OPTIONS } from "@/src/lib/query-client";
import { THEME_PREFERENCES, type ThemePreference } from "@/src/lib/themes";

const THEME_QUERY_KEY = ["themePreference"];

type ThemeControls = {
  themePreference: ThemePreference;
  setThemePreference: (preference: ThemePreference) => Promise<void>;
};

/** The theme belongs to the device, not to the account. */
export function useThemePreference(): ThemeControls {
  const queryClient = useQueryClient();
  const records = new RecordStorage(useServices().storage, "preferences");
  const { data } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: THEME_QUERY_KEY,
    queryFn: async () => (await records.readRecord("theme", v.picklist(THEME_PREFERENCES))) ?? null,
  });

  async function setThemePreference(preference: ThemePreference): Promise<void> {
    await records.writeRecords([["theme", preference]]);
    queryClient.setQueryData(THEME_QUERY_KEY, preference);
  }

  return { themePreference: data ?? "system", setThemePreference };
}
