import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { TimePickerProps } from "@/src/lib/device/types";
import type { LocalTime } from "@/src/lib/scheduling/local-date";

import { Dialog } from "./dialog";

type Props = TimePickerProps & {
  renderInput: (time: LocalTime, setTime: (time: LocalTime) => void) => ReactNode;
};

/** Gives an inline time input a dialog with Cancel and Done. */
export function TimeDialog({ title, initialTime, onConfirm, onCancel, renderInput }: Props) {
  const { t } = useTranslation();
  const [time, setTime] = useState(initialTime);
  return (
    <Dialog
      title={title}
      confirmLabel={t("common.done")}
      onConfirm={() => onConfirm(time)}
      onCancel={onCancel}
    >
      {renderInput(time, setTime)}
    </Dialog>
  );
}
