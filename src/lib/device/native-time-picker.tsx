import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format as formatDate } from "date-fns/format";
import { useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";

import { TimeDialog } from "@/src/lib/components/time-dialog";
import { useActiveColorScheme } from "@/src/lib/contexts/theme-context";
import { useInterfaceLanguage } from "@/src/lib/hooks/use-interface-language";
import type { LocalTime } from "@/src/lib/scheduling/local-date";

import type { TimePickerProps } from "./types";

export function NativeTimePicker(props: TimePickerProps) {
  return Platform.OS === "android" ? (
    <AndroidTimePicker {...props} />
  ) : (
    <IosTimePicker {...props} />
  );
}

/** Android's picker is a system dialog. */
function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "time",
      value: convertToDate(initialTime),
      onValueChange: (_event, date) => onConfirm(convertToLocalTime(date)),
      onDismiss: onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosTimePicker(props: TimePickerProps) {
  const colorScheme = useActiveColorScheme();
  const locale = useInterfaceLanguage();
  return (
    <TimeDialog
      {...props}
      renderInput={(time, setTime) => (
        <DateTimePicker
          mode="time"
          display="spinner"
          value={convertToDate(time)}
          onValueChange={(_event, date) => setTime(convertToLocalTime(date))}
          themeVariant={colorScheme}
          locale={locale}
          style={styles.spinner}
        />
      )}
    />
  );
}

/** The picker takes a `Date`. Any day without a daylight-saving change will do. */
function convertToDate(time: LocalTime): Date {
  return new Date(`2024-01-15T${time}`);
}

function convertToLocalTime(date: Date): LocalTime {
  return formatDate(date, "HH:mm");
}

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
});
