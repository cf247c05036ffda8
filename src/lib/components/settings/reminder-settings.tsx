import { useTranslation } from "react-i18next";

import type { ReminderMode, ReminderSetting } from "@/src/lib/api/generated";
import { RowGroup } from "@/src/lib/components/row-group";
import { useServices } from "@/src/lib/contexts/services-context";
import { useAccountSnapshot } from "@/src/lib/hooks/use-account-snapshot";
import { useEnqueueChange } from "@/src/lib/hooks/use-enqueue-change";
import { useShowError } from "@/src/lib/hooks/use-error-message";
import { useNotificationPermission } from "@/src/lib/hooks/use-notification-permission";

import { ChoiceRow } from "./choice-row";
import { SettingRow } from "./setting-row";
import { TimeRow } from "./time-row";

const REMINDER_MODES: ReminderMode[] = ["off", "daily", "due"];

const TIME_FIELDS_BY_MODE = {
  off: [],
  daily: ["dailyTime", "quietStart", "quietEnd"],
  due: ["quietStart", "quietEnd"],
} as const;

export function ReminderSettings() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { reminderSetting } = useAccountSnapshot();
  const { permission, requestPermission } = useNotificationPermission();
  const enqueueChange = useEnqueueChange();
  const showError = useShowError();
  const needsPermission =
    reminderSetting.mode !== "off" && permission !== undefined && permission !== "granted";

  function updateSetting(fields: Partial<ReminderSetting>): void {
    const { mode, dailyTime, quietStart, quietEnd } = { ...reminderSetting, ...fields };
    enqueueChange({
      type: "replaceReminderSetting",
      setting: { mode, dailyTime, quietStart, quietEnd },
    });
  }

  async function selectMode(mode: ReminderMode): Promise<void> {
    if (mode !== "off") {
      await requestPermission();
    }
    updateSetting({ mode });
  }

  function obtainPermission(): void {
    (permission === "denied" ? openSystemSettings() : requestPermission()).catch(showError);
  }

  return (
    <RowGroup title={t("reminders.title")}>
      <ChoiceRow
        icon="reminder"
        label={t("reminders.mode")}
        options={REMINDER_MODES.map((mode) => ({
          value: mode,
          label: t(`reminders.modes.${mode}`),
        }))}
        value={reminderSetting.mode}
        valueLabel={needsPermission ? t("reminders.permissionNeeded") : undefined}
        onChange={(mode) => selectMode(mode).catch(showError)}
      />
      {needsPermission && (
        <SettingRow icon="settings" label={t("reminders.allow")} onPress={obtainPermission} />
      )}
      {TIME_FIELDS_BY_MODE[reminderSetting.mode].map((field) => (
        <TimeRow
          key={field}
          icon={field}
          label={t(`reminders.${field}`)}
          time={reminderSetting[field]}
          onChange={(time) => updateSetting({ [field]: time })}
        />
      ))}
    </RowGroup>
  );
}
