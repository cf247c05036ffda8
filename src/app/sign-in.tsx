import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { InterfaceLanguageControl } from "@/src/lib/components/language-controls";
import { Screen, ScreenContent } from "@/src/lib/components/screen";
import { CodeForm } from "@/src/lib/components/sign-in/code-form";
import { EmailForm } from "@/src/lib/components/sign-in/email-form";
import { WelcomeHeader } from "@/src/lib/components/welcome-header";
import { useSession } from "@/src/lib/contexts/session-context";

export default function SignInRoute() {
  const { t, i18n } = useTranslation();
  const { session } = useSession();
  const isExpired = session.status === "expired";
  const [email, setEmail] = useState(isExpired ? session.email : "");
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <ScreenContent contentContainerStyle={styles.content}>
        <View style={styles.form}>
          <WelcomeHeader
            title={t("app.name")}
            message={t(isExpired ? "signIn.expired" : "app.tagline")}
          />
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
          )}
        </View>
        <InterfaceLanguageControl onChange={(lang) => void i18n.changeLanguage(lang)} />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24, padding: 20 },
  form: { flexGrow: 1, justifyContent: "center", gap: 12 },
});
