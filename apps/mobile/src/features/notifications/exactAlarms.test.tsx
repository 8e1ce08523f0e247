import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { createTestServices } from "../../../test/createTestServices";
import { renderInScreen } from "../../../test/renderApp";
import { ExactAlarmRow } from "./ExactAlarmRow";
import { PushPermissionCard } from "./PushPermissionCard";
import { reminderScheduler } from "./reminders/scheduler";

async function renderWithSetting(element, permission = "granted") {
  const services = createTestServices();
  services.push.getPermission.mockResolvedValue(permission);
  services.push.openExactAlarmSettings = jest.fn(async () => undefined);
  await renderInScreen(element, { ...(await createTestClient()), services });
  return services.push;
}

test("exact alarms are not offered before pushes are allowed", async () => {
  await renderWithSetting(<PushPermissionCard />, "undetermined");

  await screen.findByText("Know when something needs you");

  expect(screen.queryByText("Get reminders on time")).toBeNull();
});

test("the card opens the system setting and is then removed", async () => {
  const push = await renderWithSetting(<PushPermissionCard />);

  fireEvent.press(await screen.findByLabelText("Turn on Alarms & reminders"));

  await waitFor(() => expect(screen.queryByText("Get reminders on time")).toBeNull());
  expect(push.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test("the return from the system setting invalidates the alarms", async () => {
  const invalidateAlarms = jest.spyOn(reminderScheduler, "invalidateAlarms");
  await renderWithSetting(<ExactAlarmRow />);

  fireEvent.press(await screen.findByLabelText("Open Alarms & reminders"));

  await waitFor(() => expect(invalidateAlarms).toHaveBeenCalledTimes(1));
});
