import {
  describeAccount,
  describeInvitation,
  extractInviteCode,
  formatInvitation,
} from "./accountText";

test("the code is found in a pasted invitation", () => {
  const invitation = formatInvitation("ACME CORP", "ABCD2345", "https://threadwork.test");

  expect(extractInviteCode(invitation.replaceAll("\n", " "))).toBe("ABCD2345");
});

test("the code is found in an invitation from an older app", () => {
  expect(extractInviteCode("Join ACME on Threadwork. Invite code: ABCD 2345")).toBe("ABCD 2345");
});

test("a typed code is returned unchanged", () => {
  expect(extractInviteCode("abcd-2345")).toBe("abcd-2345");
});

test.each([
  [{ isPersonal: true, role: "admin", memberCount: 1 }, "Personal · Just you"],
  [{ isPersonal: true, role: "admin", memberCount: 4 }, "Admin · 4 members"],
  [{ isPersonal: false, role: "admin", memberCount: 1 }, "Admin · Just you"],
])("the account %j is described as %s", (account, expected) => {
  expect(describeAccount(account)).toBe(expected);
});

test.each([
  [{ teamIds: ["design"] }, "Sent today · joins Design"],
  [{ level: "comment" }, "Sent today · Comment access"],
  [{ state: "expired" }, "Expired"],
  [{ state: "declined" }, "Declined"],
  [{ isUndeliverable: true }, "The email didn't arrive. Check the address."],
])("the invitation %j is described as %s", (fields, expected) => {
  const invitation = { state: "pending", sentAt: new Date().toISOString(), teamIds: [], ...fields };

  expect(describeInvitation(invitation, [{ id: "design", name: "Design" }])).toBe(expected);
});
