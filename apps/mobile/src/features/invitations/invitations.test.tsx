import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { ACCOUNT_ID } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { InvitationScreen } from "./InvitationScreen";
import { InviteScreen } from "./InviteScreen";
import { JoinScreen } from "./JoinScreen";

const SENT = [200, {}];
const buildAddressError = (code, message) => [
  422,
  { code, message, fieldErrors: { email: [message] } },
];

describe("inviting", () => {
  /** An address without an entry in `responsesByEmail` gets no response. */
  async function submitAddresses(text, responsesByEmail) {
    const testClient = await createTestClient();
    testClient.server
      .onPost(`/accounts/${ACCOUNT_ID}/invitations`)
      .reply(({ data }) => responsesByEmail[JSON.parse(data).email] ?? [0]);
    const route = { params: { accountId: ACCOUNT_ID } };
    await renderInScreen(<InviteScreen route={route} />, testClient);
    fireEvent.changeText(screen.getByLabelText("Email addresses"), text);
    fireEvent.press(screen.getByRole("button", { name: "Send" }));
    return testClient.server;
  }

  const expectFieldText = (text) =>
    waitFor(() => expect(screen.getByLabelText("Email addresses")).toHaveDisplayValue(text));

  test("a mistyped address is named, and nothing is sent", async () => {
    const server = await submitAddresses("ana@x.com, ben@y", {});

    expect(await screen.findByText("“ben@y” isn't an email address.")).toBeOnTheScreen();
    expect(server.history.post).toEqual([]);
  });

  test("only a rejected address stays in the field, with its reason", async () => {
    await submitAddresses("a@x.com b@x.com c@x.com", {
      "a@x.com": SENT,
      "b@x.com": buildAddressError("throttled", "Too many today."),
      "c@x.com": SENT,
    });

    await expectFieldText("b@x.com");
    expect(await screen.findByText("b@x.com: Too many today.")).toBeOnTheScreen();
  });

  test("a lost connection keeps the addresses that were not sent", async () => {
    await submitAddresses("a@x.com b@x.com c@x.com", { "a@x.com": SENT });

    await expectFieldText("b@x.com\nc@x.com");
  });

  test("a member among the addresses is reported, and stops nothing", async () => {
    await submitAddresses("a@x.com b@x.com c@x.com", {
      "a@x.com": buildAddressError("has_access", "Already a member."),
      "b@x.com": SENT,
    });

    expect(
      await screen.findByText("Invited b@x.com. a@x.com already has access."),
    ).toBeOnTheScreen();
  });
});

test.each([
  [403, { code: "other_address" }, "This invitation is for another address"],
  [404, { code: "not_found" }, "This invitation has ended"],
  [200, { state: "expired" }, "This invitation has expired"],
  [200, { state: "declined" }, "You declined this invitation"],
])("a mailed link with the response %s %j is explained", async (status, body, title) => {
  const testClient = await createTestClient();
  testClient.server.onGet("/invitations/first").reply(status, body);

  await renderInScreen(
    <InvitationScreen route={{ params: { invitationId: "first" } }} />,
    testClient,
  );

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("a join link with a replaced code is explained", async () => {
  const testClient = await createTestClient();
  testClient.server.onPost("/accounts/preview").reply(422, { code: "invalid" });

  await renderInScreen(<JoinScreen route={{ params: { inviteCode: "ABCD2345" } }} />, testClient);

  expect(await screen.findByText("This link no longer works")).toBeOnTheScreen();
});
