import { useState } from "react";

import type { IconName } from "@/src/lib/components/icon";
import { useServices } from "@/src/lib/contexts/services-context";
import type { LocalTime } from "@/src/lib/scheduling/local-date";

import { SettingRow } from "./setting-row";

type Props = {
  icon: IconName;
  label: string;
  time: LocalTime;
  onChange: (time: LocalTime) => void;
};

export function TimeRow({ icon, label, time, onChange }: Props) {
  const { TimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(newTime: LocalTime): void {
    setIsOpen(false);
    onChange(newTime);
  }

  return (
    <>
      <SettingRow icon={icon} label={label} value={time} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePicker
          title={label}
          initialTime={time}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
