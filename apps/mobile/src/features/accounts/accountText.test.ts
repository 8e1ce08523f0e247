import { extractInviteCode, formatInvitation } from "./accountText";

test("the code is found in a pasted invitation", () => {
  const invitation = formatInvitation("ACME CORP", "ABCD2345", "https://threadwork.test");

  expect(extractInviteCode(invitation.replaceAll("\n", " "))).toBe("ABCD 2345");
});

test("a typed code is returned unchanged", () => {
  expect(extractInviteCode("abcd-2345")).toBe("abcd-2345");
});
