import { screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { ACCOUNT_ID, buildMe, buildPage, buildSession } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { pressByRole } from "../../../test/renderTaskList";
import { waitForTapGuard } from "../../../test/waitForTapGuard";
import { SessionListScreen } from "./SessionListScreen";

const INVITE = "Bring in your team";
const IMPORT = "Import your tasks";

async function renderSessionList({
  accountFields = {},
  invitations = [],
  receivedInvitations = [],
  sessions = [],
}) {
  const account = { id: ACCOUNT_ID, name: "Northwind", role: "admin", memberCount: 1 };
  const currentAccount = { ...account, ...accountFields };
  const otherAccount = { ...account, id: "contoso", name: "Contoso" };
  const user = buildMe({ accountId: currentAccount.id });
  const context = await createTestClient({ user, sessions });
  context.server.onGet("/accounts").reply(200, buildPage([currentAccount, otherAccount]));
  context.server.onGet(/\/accounts\/.+\/invitations/).reply(200, buildPage(invitations));
  context.server.onGet("/me/invitations").reply(200, buildPage(receivedInvitations));
  await renderInScreen(<SessionListScreen />, context);
  await screen.findByText("Northwind");
  await waitForTapGuard();
}

function listSteps() {
  return [INVITE, IMPORT].filter((title) => screen.queryByText(title));
}

test.each([
  ["a new account", {}, [INVITE, IMPORT]],
  ["an account with an empty session", { sessions: [buildSession()] }, [INVITE, IMPORT]],
  ["an account with an invitation", { invitations: [{ id: "invitation" }] }, [IMPORT]],
  ["an account with a second member", { accountFields: { memberCount: 2 } }, [IMPORT]],
  ["an account with a task", { sessions: [buildSession({ taskCount: 1 })] }, [INVITE]],
  ["a member who is no admin", { accountFields: { role: "member", memberCount: 2 } }, []],
  [
    "a guest of another account",
    { accountFields: { isPersonal: true }, sessions: [buildSession({ accountId: "outside" })] },
    [],
  ],
  [
    "a user with a pending invitation",
    {
      accountFields: { isPersonal: true },
      receivedInvitations: [{ id: "invitation", name: "Contoso", senderEmail: "ben@example.com" }],
    },
    [],
  ],
])("%s gets only the steps that remain", async (_name, state, expectedSteps) => {
  await renderSessionList(state);

  expect(listSteps()).toEqual(expectedSteps);
});

test("inviting from an empty personal account starts with the company's name", async () => {
  await renderSessionList({ accountFields: { isPersonal: true } });

  await pressByRole("button", /^Bring in your team/);

  expect(await screen.findByLabelText("Company name")).toBeOnTheScreen();
});

test("a member without sessions is told how they arrive", async () => {
  await renderSessionList({ accountFields: { role: "member", memberCount: 2 } });

  expect(screen.getByText(/shares them with you/)).toBeOnTheScreen();
});

test("dismissed steps stay away when the list is opened again", async () => {
  const state = { accountFields: { id: "dismissed-account" } };
  await renderSessionList(state);
  await pressByRole("button", "Dismiss next steps");
  screen.unmount();

  await renderSessionList(state);

  expect(listSteps()).toEqual([]);
});

test.each([
  ["contoso", "Contoso"],
  ["outside-account", "Guest access"],
])("a session of the account %s is marked %p", async (accountId, expectedText) => {
  await renderSessionList({ sessions: [buildSession({ accountId })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
