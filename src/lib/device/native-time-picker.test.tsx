import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";

import { createI18n } from "@/src/lib/i18n";

import { NativeTimePicker } from "./native-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 2, 10, 7, 5);
const onConfirm = jest.fn();

function renderPicker(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  render(
    <I18nextProvider i18n={createI18n(["en"])}>
      <NativeTimePicker
        title="Time"
        initialTime="22:30"
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </I18nextProvider>,
  );
}

it.each([
  ["android", DateTimePickerAndroid.open],
  ["ios", DateTimePicker],
])("opens at the initial time on %s", (platform, picker) => {
  renderPicker(platform);

  const { mode, value } = picker.mock.lastCall[0];
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(["time", 22, 30]);
});

it("confirms the time that Android's dialog returns", () => {
  renderPicker("android");

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);

  expect(onConfirm).toHaveBeenCalledWith("07:05");
});

it("confirms the time on the iOS spinner when Done is pressed", () => {
  renderPicker("ios");
  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE));

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm.mock.calls).toEqual([["07:05"]]);
});
