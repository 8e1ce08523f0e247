import { screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildPage, buildSession, buildTask, USER_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { pressByRole } from "../../../test/renderTaskList";
import { MyTasksScreen } from "./MyTasksScreen";

const SESSIONS = [
  { id: "launch", level: "edit", names: ["Ben", "Chen"] },
  { id: "offsite", level: "owner", names: ["Chen", "Dana"] },
  { id: "board", level: "read", names: [] },
];

/** Selects all of My Tasks, which has one task in each of SESSIONS. */
async function selectAllTasks() {
  const sessions = SESSIONS.map(({ id, level }) => buildSession({ id, level }));
  const context = await createTestClient({ sessions });
  const tasks = SESSIONS.map(({ id }) => buildTask({ sessionId: id, assigneeId: USER_ID }));
  context.server.onGet("/me/tasks").reply(200, buildPage(tasks));
  for (const { id, names } of SESSIONS) {
    const people = names.map((name) => ({ id: name, displayName: name, avatarUrl: null }));
    context.server.onGet(`/sessions/${id}/people`).reply(200, buildPage(people));
  }
  await renderInScreen(<MyTasksScreen route={{ params: undefined }} />, context);
  await pressByRole("button", "Select tasks");
  await pressByRole("button", "Select all");
}

test("Select all leaves out the tasks that the user cannot edit", async () => {
  await selectAllTasks();

  expect(screen.getByText("2 selected")).toBeOnTheScreen();
});

test("tasks of two sessions can be assigned only to the people in both", async () => {
  await selectAllTasks();

  await pressByRole("button", "Assign");

  expect(screen.getAllByText(/^(Ben|Chen|Dana)$/)).toEqual([screen.getByText("Chen")]);
});

test("tasks of two sessions cannot be moved to a section", async () => {
  await selectAllTasks();

  await pressByRole("button", "Move");

  expect(screen.getAllByRole("radio")).toEqual(
    ["A status", "Another session"].map((name) => screen.getByRole("radio", { name })),
  );
});
