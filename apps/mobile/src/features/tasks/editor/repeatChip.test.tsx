import { screen, waitFor } from "@testing-library/react-native";

import { buildTask } from "../../../../test/factories";
import { chooseOption, listBodies, renderTaskScreen } from "../../../../test/renderTaskScreen";

const recurrence = { rule: "FREQ=DAILY", timeZone: "UTC" };
const TASK = buildTask({ dueAt: "2027-03-08T00:00:00.000Z", dueAllDay: true, recurrence });

test.each([
  ["Every week on Monday", { rule: "FREQ=WEEKLY;BYDAY=MO", timeZone: expect.any(String) }],
  ["Doesn't repeat", null],
])("choosing “%s” sends only the recurrence", async (option, expected) => {
  const { server } = await renderTaskScreen({ task: TASK });

  await chooseOption("Repeat: Every day", option);

  await waitFor(() => expect(listBodies(server.history.patch)).toEqual([{ recurrence: expected }]));
});

test("a rejected rule returns to the stored one, with the server's message", async () => {
  const { server } = await renderTaskScreen({ task: TASK });
  const message = "This repeat ends before its first date.";
  const error = { code: "invalid", message, fieldErrors: { recurrence: [message] } };
  server.onPatch(`/tasks/${TASK.id}`).reply(422, error);

  await chooseOption("Repeat: Every day", "Every weekday");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await screen.findByLabelText("Repeat: Every day")).toBeOnTheScreen();
});

test("postponing does not send the rule", async () => {
  const { server } = await renderTaskScreen({ task: TASK });

  await chooseOption(/^Due date/, "Next week");

  await waitFor(() => expect(server.history.patch).toHaveLength(1));
  expect(listBodies(server.history.patch)[0]).not.toHaveProperty("recurrence");
});
