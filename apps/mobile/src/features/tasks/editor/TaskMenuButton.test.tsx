import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildTask } from "../../../../test/factories";
import { chooseOption, renderTaskScreen } from "../../../../test/renderTaskScreen";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";
// Loads every screen before the first test's timeout starts.
import "../../../navigation/RootStack";

test("Duplicate offers to open the copy", async () => {
  const task = buildTask({ title: "Launch", status: "blocked" });
  const { server } = await renderTaskScreen({ task });
  server.onPost(`/tasks/${task.id}/duplicate`).reply(({ data }) => {
    const copy = { ...task, id: JSON.parse(data).id, status: "created", revision: 2 };
    return [201, { tasks: [copy], checklists: [], deletions: [] }];
  });
  await chooseOption("More actions", "Duplicate");
  await screen.findByText("Duplicated “Launch”");
  await waitForTapGuard();

  await act(async () => fireEvent.press(screen.getByText("Open")));

  expect(await screen.findByLabelText("Status: Created")).toBeOnTheScreen();
});
