import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AnnouncedText } from "@/src/lib/components/announced-text";
import { Button } from "@/src/lib/components/button";
import { TextField } from "@/src/lib/components/text-field";
import {
  useRequestSignInCode,
  useSignInErrorMessage,
  useVerifySignInCode,
} from "@/src/lib/hooks/use-sign-in";

type Props = { email: string; onChangeEmail: () => void };

export function CodeForm({ email, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const verification = useVerifySignInCode(email);
  const codeRequest = useRequestSignInCode(email);
  const errorMessage = useSignInErrorMessage(
    verification.error ?? codeRequest.error,
    t("signIn.invalidCode"),
  );

  function verifyCode(): void {
    // A pasted code may have spaces, and a Chinese keyboard may type full-width digits.
    verification.mutate(code.normalize("NFKC").replace(/\s/g, ""));
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate();
  }

  return (
    <>
      <AnnouncedText isCentered>
        {t(codeRequest.isSuccess ? "signIn.codeResent" : "signIn.codeSent", { email })}
      </AnnouncedText>
      <TextField
        label={t("signIn.code")}
        error={errorMessage}
        onChangeText={setCode}
        onSubmitEditing={verifyCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button label={t("signIn.submit")} onPress={verifyCode} isLoading={verification.isPending} />
      <Button
        variant="plain"
        label={t("signIn.resendCode")}
        onPress={resendCode}
        isLoading={codeRequest.isPending}
      />
      <Button variant="plain" label={t("signIn.changeEmail")} onPress={onChangeEmail} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, letterSpacing: 6, textAlign: "center" },
});
