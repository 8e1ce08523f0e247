import { waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { createTestServices } from "../../../test/createTestServices";
import { SESSION_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { chooseOption } from "../../../test/renderTaskScreen";
import { EventOptionFields } from "./EventOptionFields";

const VALUES = {
  schedule: { startAt: new Date(2030, 6, 12, 9), endAt: new Date(2030, 6, 12, 10), allDay: false },
  recurrence: null,
  reminderMinutes: null,
  attendeeIds: [],
};

test.each([
  ["undetermined", "When it starts", 1],
  ["undetermined", "No reminder", 0],
  ["denied", "When it starts", 0],
])("with permission %s, “%s” requests it %i times", async (permission, label, expectedCount) => {
  const services = createTestServices();
  services.push.getPermission.mockResolvedValue(permission);
  const onChange = jest.fn();
  const fields = <EventOptionFields sessionId={SESSION_ID} values={VALUES} onChange={onChange} />;
  await renderInScreen(fields, { ...(await createTestClient()), services });

  await chooseOption(/^Reminder:/, label);

  await waitFor(() => expect(onChange).toHaveBeenCalled());
  expect(services.push.registerDevice).toHaveBeenCalledTimes(expectedCount);
});
