import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { TextField } from "@/src/lib/components/text-field";
import { useRequestSignInCode, useSignInErrorMessage } from "@/src/lib/hooks/use-sign-in";

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailForm({ initialEmail, onCodeSent }: Props) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const codeRequest = useRequestSignInCode(email);
  const errorMessage = useSignInErrorMessage(codeRequest.error, t("signIn.invalidEmail"));

  function requestCode(): void {
    codeRequest.mutate(undefined, { onSuccess: () => onCodeSent(email) });
  }

  return (
    <>
      <TextField
        label={t("signIn.email")}
        error={errorMessage}
        defaultValue={initialEmail}
        onChangeText={(text) => setEmail(text.trim())}
        onSubmitEditing={requestCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t("signIn.sendCode")}
        onPress={requestCode}
        isLoading={codeRequest.isPending}
      />
    </>
  );
}
