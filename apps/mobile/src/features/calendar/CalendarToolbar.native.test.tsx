import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { createTestClient } from "../../../test/createTestClient";
import { renderInScreen } from "../../../test/renderApp";
import { CalendarToolbar } from "./CalendarToolbar";

async function renderToolbar(fontScale) {
  Dimensions.set({ window: { width: 430, height: 932, scale: 3, fontScale } });
  const period = { mode: "month", date: new Date() };
  await renderInScreen(
    <CalendarToolbar period={period} onModeChange={jest.fn()} onDateChange={jest.fn()} />,
    await createTestClient(),
  );
}

test("the modes are tabs on a wide phone", async () => {
  await renderToolbar(1);

  expect(screen.getByRole("tab", { name: "Agenda" })).toBeOnTheScreen();
});

test("with large text the modes are a menu, which leaves the row to the title", async () => {
  await renderToolbar(2);

  expect(screen.getByRole("button", { name: "View: Month" })).toBeOnTheScreen();
});
