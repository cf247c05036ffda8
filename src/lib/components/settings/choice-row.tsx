import { useState } from "react";

import { type ChoiceProps, getSelectedLabel } from "@/src/lib/components/choice";
import { ChoiceSheet } from "@/src/lib/components/choice-sheet";
import type { IconName } from "@/src/lib/components/icon";

import { SettingRow } from "./setting-row";

/** `valueLabel` replaces the label of the selected option. */
type Props<Value extends string> = ChoiceProps<Value> & { icon: IconName; valueLabel?: string };

export function ChoiceRow<Value extends string>({ icon, valueLabel, ...choice }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={icon}
        label={choice.label}
        value={valueLabel ?? getSelectedLabel(choice)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
