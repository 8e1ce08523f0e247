import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../../test/createTestClient";
import { buildItem, buildPage, buildSession, SESSION_ID } from "../../../../test/factories";
import { mockEditableItem } from "../../../../test/mockEditableItem";
import { mockLostCreateResponse } from "../../../../test/mockLostCreateResponse";
import { renderInScreen } from "../../../../test/renderApp";
import { waitForTapGuard } from "../../../../test/waitForTapGuard";
import { SectionsScreen } from "./SectionsScreen";

const SECTIONS_PATH = `/sessions/${SESSION_ID}/sections`;
const design = buildItem({ name: "Design", order: 0, revision: 1 });
const legal = buildItem({ name: "Legal", order: 1, revision: 1 });

async function renderSections(level = "edit") {
  const testClient = await createTestClient({ sessions: [buildSession({ level })] });
  testClient.server.onGet(SECTIONS_PATH).reply(200, buildPage([design, legal]));
  await renderInScreen(
    <SectionsScreen route={{ params: { sessionId: SESSION_ID } }} />,
    testClient,
  );
  await screen.findByText("Design");
  return testClient;
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function submitName(name) {
  fireEvent.changeText(await screen.findByLabelText("Name"), name);
  await act(async () => fireEvent(screen.getByLabelText("Name"), "submitEditing"));
}

function listNames() {
  return screen.queryAllByText(/^(Design|Legal|Press)$/).map(({ props }) => props.children);
}

test("a new section is listed last", async () => {
  const { server } = await renderSections();
  server
    .onPost(SECTIONS_PATH)
    .reply(({ data }) => [201, buildItem({ ...JSON.parse(data), order: 2 })]);

  await pressButton("New section");
  await submitName("Press");

  await waitFor(() => expect(listNames()).toEqual(["Design", "Legal", "Press"]));
});

describe("a new section whose response was lost", () => {
  async function addSectionAndLoseResponse() {
    const { server } = await renderSections();
    const storedSections = mockLostCreateResponse(server);
    await pressButton("New section");
    await submitName("Pres");
    await screen.findByText(/Can't reach the server/);
    return storedSections;
  }

  async function retryWithName(name) {
    await submitName(name);
    await waitFor(() => expect(screen.queryByLabelText("Name")).toBeNull());
  }

  function renameAsOtherUser(storedSections) {
    const [section] = storedSections.values();
    storedSections.set(section.id, { ...section, name: "Media" });
  }

  test("is stored once, with the name of the retry", async () => {
    const storedSections = await addSectionAndLoseResponse();

    await retryWithName("Press");

    expect([...storedSections.values()]).toMatchObject([{ name: "Press" }]);
  });

  test("keeps another user's rename after an unchanged retry", async () => {
    const storedSections = await addSectionAndLoseResponse();
    renameAsOtherUser(storedSections);

    await retryWithName("Pres");

    expect([...storedSections.values()]).toMatchObject([{ name: "Media" }]);
  });

  test("shows both names when another user and the retry change it", async () => {
    renameAsOtherUser(await addSectionAndLoseResponse());

    await submitName("Press");

    expect(await screen.findByText("Ben changed the name too")).toBeOnTheScreen();
  });
});

test("a renamed section keeps its position", async () => {
  const { server } = await renderSections();
  server
    .onPatch(`/sections/${design.id}`, { name: "Press", previous: { name: "Design" } })
    .reply(200, { ...design, name: "Press", revision: 2 });

  await pressButton("Rename Design");
  await submitName("Press");

  await waitFor(() => expect(listNames()).toEqual(["Press", "Legal"]));
});

describe("a section that another user renames meanwhile", () => {
  async function renameAndChoose(buttonName) {
    const { server } = await renderSections();
    const stored = mockEditableItem(server, `/sections/${design.id}`, design);
    await pressButton("Rename Design");
    stored.applyPatch({ name: "Brand" });
    await submitName("Press");
    await screen.findByText("Ben changed the name too");
    await waitForTapGuard();
    await pressButton(buttonName);
  }

  test("has the user's name after Keep mine", async () => {
    await renameAndChoose("Keep mine");

    await waitFor(() => expect(listNames()).toEqual(["Press", "Legal"]));
  });

  test.each([
    ["Keep both and edit", "Brand + Press"],
    ["Close", "Press"],
  ])("is edited again after %s, as %j", async (buttonName, expectedText) => {
    await renameAndChoose(buttonName);

    await waitFor(() => expect(screen.getByLabelText("Name")).toHaveDisplayValue(expectedText));
  });
});

test("a move shows before the response arrives", async () => {
  const { server } = await renderSections();
  server.onPatch(`/sections/${design.id}`).reply(() => new Promise(() => {}));

  fireEvent(screen.getByRole("button", { name: "Reorder Design" }), "accessibilityAction", {
    nativeEvent: { actionName: "moveDown" },
  });

  await waitFor(() => expect(listNames()).toEqual(["Legal", "Design"]));
});

test("a confirmed deletion removes the section", async () => {
  const { server } = await renderSections();
  server
    .onDelete(`/sections/${design.id}`)
    .reply(200, { id: design.id, sessionId: SESSION_ID, revision: 2 });

  await pressButton("Delete Design");
  await pressButton("Delete section");

  await waitFor(() => expect(listNames()).toEqual(["Legal"]));
});

test("below Edit there are no controls", async () => {
  await renderSections("comment");

  expect(screen.queryAllByRole("button", { name: /^(New|Rename|Delete|Reorder)/ })).toEqual([]);
});
