import { TimeDialog } from "@/src/lib/components/time-dialog";
import type { TimePickerProps } from "@/src/lib/device/types";

export function BrowserTimePicker(props: TimePickerProps) {
  return (
    <TimeDialog
      {...props}
      renderInput={(time, setTime) => (
        <input
          type="time"
          aria-label={props.title}
          defaultValue={time}
          onChange={(event) => setTime(event.target.value || props.initialTime)}
          style={{ fontSize: 22, padding: 8 }}
        />
      )}
    />
  );
}
