import { screen } from "@testing-library/react-native";

import { buildTask, OTHER_USER_ID, USER_ID } from "../../../../test/factories";
import { renderTaskScreen } from "../../../../test/renderTaskScreen";
// Loads every screen before the first test's timeout starts.
import "../../../navigation/RootStack";

test.each([
  { approverId: OTHER_USER_ID, approval: "none", label: "Ask for approval" },
  { approverId: USER_ID, approval: "none", label: "Review now" },
  { approverId: USER_ID, approval: "rejected", label: "Review again" },
])("approver $approverId and approval $approval offer $label", async ({ label, ...fields }) => {
  await renderTaskScreen({ task: buildTask({ needsApproval: true, ...fields }) });

  expect(await screen.findByRole("button", { name: label })).toBeOnTheScreen();
});
