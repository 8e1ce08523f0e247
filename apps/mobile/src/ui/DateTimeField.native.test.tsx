import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { act } from "react";

import { createTestServices } from "../../test/createTestServices";
import { ServicesProvider } from "../platform/services";
import { DateTimeField } from "./DateTimeField";
import { UiProvider } from "./UiProvider";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

const value = new Date("2020-03-12T23:30:00Z");
const pickedDate = new Date("2020-03-15T09:00:00Z");

function renderField(props, dateTimePicker = createTestServices().dateTimePicker) {
  const onChange = jest.fn();
  render(
    <ServicesProvider value={createTestServices({ dateTimePicker })}>
      <UiProvider>
        <DateTimeField label="Due" mode="datetime" value={value} onChange={onChange} {...props} />
      </UiProvider>
    </ServicesProvider>,
  );
  return onChange;
}

async function pressRow() {
  await act(async () => fireEvent.press(screen.getByRole("button", { name: /^Due:/ })));
}

test.each([
  ["date", /12 Mar 2020$/],
  ["datetime", /12 Mar 2020, 23:30$/],
])("%s mode formats the value", (mode, expectedText) => {
  renderField({ mode });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a disabled field has no controls", () => {
  renderField({ isDisabled: true, onClear: jest.fn() });

  expect(screen.queryByRole("button")).toBeNull();
});

describe("with a dialog picker", () => {
  const createPicker = (result) => ({
    presentation: "dialog",
    pickDate: jest.fn().mockResolvedValue(result),
  });

  test("reports the picked date", async () => {
    const onChange = renderField({}, createPicker(pickedDate));

    await pressRow();

    expect(onChange).toHaveBeenCalledWith(pickedDate);
  });

  test("keeps the value on dismissal", async () => {
    const onChange = renderField({}, createPicker(null));

    await pressRow();

    expect(onChange).not.toHaveBeenCalled();
  });

  test("an empty field opens on defaultValue", async () => {
    const picker = createPicker(null);
    renderField({ value: null, defaultValue: pickedDate }, picker);

    await pressRow();

    expect(picker.pickDate).toHaveBeenCalledWith({ mode: "datetime", value: pickedDate });
  });
});

describe("with an inline picker", () => {
  const Picker = () => null;

  async function selectDate(date) {
    await pressRow();
    fireEvent(screen.UNSAFE_getByType(Picker), "change", date);
  }

  test("Done reports the selection", async () => {
    const onChange = renderField({}, { presentation: "inline", Picker });
    await selectDate(pickedDate);

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(pickedDate));
  });

  test("closing the sheet discards the selection", async () => {
    const onChange = renderField({}, { presentation: "inline", Picker });
    await selectDate(pickedDate);

    fireEvent.press(screen.getByRole("button", { name: "Close" }));

    await screen.findByRole("button", { name: /^Due:/ });
    expect(onChange).not.toHaveBeenCalled();
  });
});
