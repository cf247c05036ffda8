import { useTranslation } from "react-i18next";

import { getApiErrorCode, isNetworkError } from "@/src/lib/api/errors";
import { FileTooLargeError } from "@/src/lib/api/preview-word-list";
import { useShowToast } from "@/src/lib/contexts/toast-context";
import { StorageWriteError } from "@/src/lib/data/record-storage";

/** Returns a function that describes any error in the interface language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return function getErrorMessage(error) {
    if (error instanceof StorageWriteError) {
      return t("errors.storage");
    }
    if (error instanceof FileTooLargeError) {
      return t("errors.body_too_large");
    }
    if (isNetworkError(error)) {
      return t("errors.network");
    }
    return t(`errors.${getApiErrorCode(error) ?? "internal_error"}`);
  };
}

/** Returns a function that shows an error as a toast. */
export function useShowError(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  return (error) => showToast({ message: getErrorMessage(error) });
}
