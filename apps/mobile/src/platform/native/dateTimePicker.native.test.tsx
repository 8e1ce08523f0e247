import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { dateTimePicker } from "./dateTimePicker";

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

const value = new Date("2027-03-12T09:00:00Z");
const pickedDay = new Date("2027-03-15T09:00:00Z");
const pickedTime = new Date("2027-03-15T17:30:00Z");

/** Resolves successive dialogs with `results`; null dismisses one. */
function mockDialogs(...results) {
  return jest.spyOn(DateTimePickerAndroid, "open").mockImplementation((options) => {
    const result = results.shift();
    if (result) options.onValueChange({}, result);
    else options.onDismiss();
  });
}

if (Platform.OS === "ios") {
  test("the inline picker reports the selected date", () => {
    const onChange = jest.fn();
    render(<dateTimePicker.Picker label="Due" mode="datetime" value={value} onChange={onChange} />);

    fireEvent(screen.root, "change", { nativeEvent: { timestamp: pickedTime.getTime() } });

    expect(onChange).toHaveBeenCalledWith(pickedTime);
  });
} else {
  test("date mode resolves after one dialog", async () => {
    mockDialogs(pickedDay);

    await expect(dateTimePicker.pickDate({ mode: "date", value })).resolves.toBe(pickedDay);
  });

  test("time mode opens only the time dialog", async () => {
    const open = mockDialogs(pickedTime);

    await dateTimePicker.pickDate({ mode: "time", value });

    expect(open.mock.calls.map(([{ mode }]) => mode)).toEqual(["time"]);
  });

  test("datetime mode opens the time dialog on the picked day", async () => {
    const open = mockDialogs(pickedDay, pickedTime);

    const result = await dateTimePicker.pickDate({ mode: "datetime", value });

    expect(open.mock.lastCall[0]).toMatchObject({ mode: "time", value: pickedDay });
    expect(result).toBe(pickedTime);
  });

  test.each([
    ["date", [null]],
    ["time", [pickedDay, null]],
  ])("dismissing the %s dialog resolves to null", async (_dialog, results) => {
    mockDialogs(...results);

    await expect(dateTimePicker.pickDate({ mode: "datetime", value })).resolves.toBeNull();
  });

  test("dialogs follow the device's clock format and first weekday", async () => {
    const open = mockDialogs(pickedDay);

    await dateTimePicker.pickDate({ mode: "date", value });

    expect(open.mock.lastCall[0]).toMatchObject({ is24Hour: true, firstDayOfWeek: 1 });
  });
}
