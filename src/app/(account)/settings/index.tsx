import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/src/lib/components/row-group";
import { ChoiceRow } from "@/src/lib/components/settings/choice-row";
import { DeleteAccountRow } from "@/src/lib/components/settings/delete-account-row";
import { LanguageSettings } from "@/src/lib/components/settings/language-settings";
import { ReminderSettings } from "@/src/lib/components/settings/reminder-settings";
import { SettingRow } from "@/src/lib/components/settings/setting-row";
import { SignOutRow } from "@/src/lib/components/settings/sign-out-row";
import { TransferSettings } from "@/src/lib/components/settings/transfer-settings";
import { StackScreen } from "@/src/lib/components/stack-screen";
import { useShowError } from "@/src/lib/hooks/use-error-message";
import { useThemePreference } from "@/src/lib/hooks/use-theme-preference";
import { THEME_PREFERENCES } from "@/src/lib/themes";

export default function SettingsRoute() {
  const { t } = useTranslation();
  const { themePreference, setThemePreference } = useThemePreference();
  const showError = useShowError();

  return (
    <StackScreen title={t("settings.title")}>
      <LanguageSettings />
      <ReminderSettings />
      <TransferSettings />
      <RowGroup title={t("settings.app")}>
        <ChoiceRow
          icon="theme"
          label={t("settings.theme")}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={themePreference}
          onChange={(preference) => setThemePreference(preference).catch(showError)}
        />
        <SettingRow
          icon="play"
          label={t("voices.title")}
          onPress={() => router.navigate("/settings/voices")}
        />
        <SettingRow
          icon="about"
          label={t("about.title")}
          onPress={() => router.navigate("/settings/about")}
        />
        <SettingRow
          icon="license"
          label={t("about.licenses")}
          onPress={() => router.navigate("/settings/licenses")}
        />
      </RowGroup>
      <RowGroup title={t("settings.account")}>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </StackScreen>
  );
}
