import { fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import MockAdapter from "axios-mock-adapter";

import {
  checklist,
  createPopulatedClient,
  event,
  file,
  photo,
  task,
  team,
} from "../../test/createPopulatedClient";
import { createTestClient } from "../../test/createTestClient";
import {
  ACCOUNT_ID as accountId,
  buildMe,
  buildUser,
  SESSION_ID as sessionId,
} from "../../test/factories";
import { renderRoute } from "../../test/renderApp";
import { getSessionViews } from "../features/sessionScreen/views";
import { selectServer } from "../platform/credentialsStore";
import { nativeServices } from "../platform/native/nativeServices";
import { AppProviders } from "./AppProviders";
import { HomeTabs } from "./HomeTabs";
import { RootStack } from "./RootStack";
import { SignedInApp } from "./SignedInApp";
import { SignedOutApp } from "./SignedOutApp";

// jest-expo has no mock of the library's Android modules.
jest.mock("expo-notifications", () => ({
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  setBadgeCountAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const WAIT_OPTIONS = { timeout: 20_000 };

/** `text` or `label` is on the screen only once it has rendered its data. */
const STACK_CASES = [
  { name: "Home", text: "Q3 Launch" },
  { name: "Session", params: { sessionId }, text: "2 people" },
  { name: "Search", text: "Search everything" },
  { name: "UnsentWork", text: "Nothing is waiting" },
  { name: "Account", params: { accountId }, text: "ABCD EFGH" },
  { name: "Team", params: { accountId, teamId: team.id }, text: "Ana Silva (you)" },
  { name: "Event", params: { sessionId, eventId: event.id }, text: "Everyone in this session" },
  { name: "EventEditor", params: { sessionId, eventId: event.id }, text: "Starts" },
  { name: "Checklist", params: { sessionId, checklistId: checklist.id }, text: "1 of 2" },
  { name: "File", params: { sessionId, fileId: file.id }, text: "Report.pdf" },
  { name: "Photo", params: { sessionId, fileId: photo.id }, text: "Photo.jpg" },
  { name: "Camera", params: { sessionId }, label: "Take photo" },
  { name: "AvatarCamera", label: "Take photo" },
  { name: "Invitation", params: { invitationId: "invitation-1" }, text: "Brand refresh" },
  { name: "Invite", params: { accountId }, text: "Design" },
  { name: "InviteToSession", params: { sessionId }, text: "What can they do?" },
  { name: "Join", params: { inviteCode: "ABCDEFGH" }, label: "Join" },
  { name: "LinkNotFound", text: "This link doesn't work" },
  { name: "MyCalendar", text: "Kickoff" },
  { name: "NotificationSettings", text: "Approval requests" },
  { name: "SignIns", label: "Sign out Pixel 9" },
  { name: "CalendarFeed", text: "Create my link" },
  { name: "DuplicateSession", params: { sessionId }, text: "Start date" },
  { name: "SessionEditor", params: { sessionId }, label: "Manage labels" },
  { name: "Labels", params: { accountId }, label: "Delete Marketing" },
  { name: "Sharing", params: { sessionId }, text: "Design" },
  { name: "AccessRequests", text: "“For the launch”" },
  { name: "RequestAccess", params: { sessionId }, level: "read", text: "You have Read access" },
  {
    name: "RemoveMember",
    params: { accountId, userId: buildUser().id },
    text: "Ownership · 2 tasks",
  },
  { name: "LeaveAccount", params: { accountId }, text: "Ownership · 2 tasks" },
  { name: "LeaveSession", params: { sessionId }, level: "edit", text: "Hand over to" },
  { name: "DeleteUser", text: "Ownership · 2 tasks" },
  { name: "Task", params: { sessionId, taskId: task.id }, text: "Numbers attached" },
  { name: "TeamTasks", params: { figure: "overdue" }, text: "Lock pricing" },
  { name: "Sections", params: { sessionId }, text: "Website" },
  { name: "Import", params: { sessionId }, text: "Choose a file" },
  { name: "ExportSession", params: { sessionId }, text: "Complete archive" },
  { name: "ExportMyData", text: "In the archive" },
  { name: "Trash", params: { sessionId }, text: "Order lanyards" },
];

const TAB_CASES = [
  { name: "Sessions", text: "Marketing" },
  { name: "MyTasks", text: "Lock pricing" },
  { name: "Notifications", text: "Ben mentioned you" },
  { name: "Profile", text: "Admin · 2 members" },
];

const VIEW_CASES = [
  { name: "chat", text: "Numbers attached" },
  { name: "tasks", text: "Lock pricing" },
  { name: "calendar", text: "Kickoff" },
  { name: "files", text: "Press kit" },
  { name: "media", label: "Photo Photo.jpg" },
  { name: "todo", text: "Publish the post" },
  { name: "mentions", text: "the plan" },
];

async function openScreen(name, params, level = "owner") {
  const client = await createPopulatedClient({ level });
  await renderRoute(name, params, { client, services: nativeServices });
}

/** The chat renders its rows only after it has been measured. */
async function fireChatLayout() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", { nativeEvent: { layout } });
}

function findContent({ text, label }) {
  return label
    ? screen.findByLabelText(label, {}, WAIT_OPTIONS)
    : screen.findByText(text, {}, WAIT_OPTIONS);
}

test.each([
  ["stack screen", Object.keys(RootStack.config.screens), STACK_CASES],
  ["tab", Object.keys(HomeTabs.config.screens), TAB_CASES],
  ["session view", getSessionViews("full").map(({ value }) => value), VIEW_CASES],
])("every %s has a case", (_kind, registeredNames, cases) => {
  expect(new Set(cases.map(({ name }) => name))).toEqual(new Set(registeredNames));
});

test.each(STACK_CASES)("the $name screen renders", async ({ name, params, level, ...content }) => {
  await openScreen(name, params, level);

  expect(await findContent(content)).toBeOnTheScreen();
});

test.each(TAB_CASES)("the $name tab renders", async ({ name, ...content }) => {
  await openScreen("Home", { screen: name });

  expect(await findContent(content)).toBeOnTheScreen();
});

test.each(VIEW_CASES)("the $name view renders", async ({ name, ...content }) => {
  await openScreen("Session", { sessionId, view: name });
  if (name === "chat") await fireChatLayout();

  expect(await findContent(content)).toBeOnTheScreen();
});

test("search results render", async () => {
  await openScreen("Search");

  fireEvent.changeText(screen.getByLabelText("Search everything"), "plan");

  expect(await findContent({ text: "Report.pdf" })).toBeOnTheScreen();
});

test("the sign-in screens render", async () => {
  new MockAdapter(axios).onPost("/auth/code").reply(204);
  selectServer("https://threadwork.test");
  render(
    <AppProviders services={nativeServices}>
      <SignedOutApp />
    </AppProviders>,
  );

  fireEvent.press(await screen.findByText("Continue with email"));
  fireEvent.changeText(await screen.findByLabelText("Email"), "ana@example.com");
  fireEvent.press(screen.getByText("Send code"));

  expect(await screen.findByLabelText("Code")).toBeOnTheScreen();
});

test("the name screen renders", async () => {
  const { client } = await createTestClient({ user: buildMe({ displayName: "" }) });

  render(
    <AppProviders services={nativeServices}>
      <SignedInApp client={client} />
    </AppProviders>,
  );

  expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
});
