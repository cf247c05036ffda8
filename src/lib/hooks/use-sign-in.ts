import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { createApi } from "@/src/lib/api/create-api";
import { getApiErrorCode, isNetworkError } from "@/src/lib/api/errors";
import { useServices } from "@/src/lib/contexts/services-context";
import { useSession } from "@/src/lib/contexts/session-context";

import { useErrorMessage } from "./use-error-message";
import { useInterfaceLanguage } from "./use-interface-language";

export function useRequestSignInCode(email: string): UseMutationResult<unknown, Error, void> {
  const { server } = useServices();
  const uiLang = useInterfaceLanguage();
  return useMutation({
    mutationFn: () => createApi(server).requestSignInCode({ body: { email, uiLang } }),
  });
}

export function useVerifySignInCode(email: string): UseMutationResult<void, Error, string> {
  const { server } = useServices();
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async (code: string) => {
      const { data } = await createApi(server).verifySignInCode({ body: { email, code } });
      await startSession(data.profile, data.token);
    },
  });
}

/** The server validates the field; `invalidFieldMessage` describes its refusal. */
export function useSignInErrorMessage(
  error: Error | null,
  invalidFieldMessage: string,
): string | undefined {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error === null) {
    return undefined;
  }
  if (getApiErrorCode(error) === "invalid_request") {
    return invalidFieldMessage;
  }
  return isNetworkError(error) ? t("signIn.offline") : getErrorMessage(error);
}
