import { SESSION_ID } from "../../../test/factories";
import { selectServer } from "../../platform/credentialsStore";
import { openAppLink } from "./openAppLink";
import { takePendingLink } from "./pendingLinkStore";

test.each([
  [`https://threadwork.test/s/${SESSION_ID}`, true],
  [`threadwork://s/${SESSION_ID}?server=https://other.test`, true],
  [`https://other.test/s/${SESSION_ID}`, false],
  ["https://threadwork.test/docs", false],
])("%s opens in the app: %s", (url, expected) => {
  selectServer("https://threadwork.test");

  const isOpened = openAppLink(url);

  expect([isOpened, takePendingLink() !== null]).toEqual([expected, expected]);
});

test("an opened link is taken once", () => {
  openAppLink(`threadwork://s/${SESSION_ID}`);

  takePendingLink();

  expect(takePendingLink()).toBeNull();
});
