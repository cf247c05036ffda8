import { useTranslation } from "react-i18next";

import type { Language } from "@/src/lib/api/generated";

export function useInterfaceLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
