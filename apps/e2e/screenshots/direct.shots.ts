import { defineScene, expect, getButton, longPress, pressButton } from "../support";

const DIRECT = { user: "Ana", session: "Ben Okafor" };
const LAUNCH = { user: "Ana", session: "Q3 Launch" };

function getRequest(page) {
  return page.getByTestId("message").getByText("send them the signed contract");
}

async function openProfile(page, name) {
  await getButton(page, `Profile of ${name}`).last().click();
  await expect(getButton(page, "Message")).toBeInViewport();
}

defineScene("direct-profile", LAUNCH, (page) => openProfile(page, "Ben Okafor"));

defineScene("direct-empty", LAUNCH, async (page) => {
  await openProfile(page, "Dana Kim");
  await pressButton(page, "Message");
  await expect(page.getByText("Just the two of you")).toBeVisible();
});

defineScene("direct-chat", DIRECT, (page) => expect(getRequest(page)).toBeVisible());

defineScene("direct-menu", DIRECT, async (page) => {
  await pressButton(page, "Session menu");
  await expect(getButton(page, "Pinned messages")).toBeInViewport();
});

defineScene("direct-task-session", DIRECT, async (page) => {
  await longPress(getRequest(page));
  await pressButton(page, "Turn into task");
  await expect(page.getByRole("radio", { name: "Q3 Launch" })).toBeInViewport();
});

async function createUserWithDeletedPeer(createUser) {
  const sam = await createUser("Sam Rivera");
  const peer = await createUser("Olga Petrova");
  await peer.joinAccount(sam);
  await peer.sendMessage(await peer.openDirectSession(sam), "The keys are in the top drawer.");
  await peer.api.delete("/me");
  return sam;
}

defineScene(
  "direct-deleted-user",
  { user: createUserWithDeletedPeer, session: "Deleted user" },
  (page) => expect(page.getByText("This person has left Threadwork")).toBeVisible(),
);
