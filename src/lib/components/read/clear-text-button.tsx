import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { EMPTY_DOCUMENT } from "@/src/lib/data/reader-document";
import { useReaderDocument } from "@/src/lib/hooks/use-reader-document";

type Props = { isDisabled?: boolean };

export function ClearTextButton({ isDisabled }: Props) {
  const { t } = useTranslation();
  const { replaceDocument } = useReaderDocument();
  return (
    <IconButton
      icon="delete"
      label={t("read.clear")}
      onPress={isDisabled ? undefined : () => replaceDocument(EMPTY_DOCUMENT, t("read.cleared"))}
    />
  );
}
