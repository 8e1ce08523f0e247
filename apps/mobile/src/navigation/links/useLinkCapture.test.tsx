import { act, renderHook } from "@testing-library/react-native";

import { createTestServices } from "../../../test/createTestServices";
import { takePendingLink } from "../../features/links/pendingLinkStore";
import { ServicesProvider } from "../../platform/services";
import { useLinkCapture } from "./useLinks";

const LINKED_SESSION_ID = "11111111-1111-4111-8111-111111111111";
const PUSHED_SESSION_ID = "22222222-2222-4222-8222-222222222222";

async function launchWithInitialUrl(services) {
  services.links.getInitialUrl.mockResolvedValue(`threadwork://s/${LINKED_SESSION_ID}`);
  renderHook(useLinkCapture, {
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  });
  await act(async () => {});
}

test("the initial URL becomes the pending link", async () => {
  await launchWithInitialUrl(createTestServices());

  expect(takePendingLink().destination.sessionId).toBe(LINKED_SESSION_ID);
});

test("a push that launched the app takes precedence over the initial URL", async () => {
  const services = createTestServices();
  services.push.onOpen.mockImplementation((handler) => {
    handler({ id: "push-1", url: `threadwork://s/${PUSHED_SESSION_ID}` });
    return () => undefined;
  });

  await launchWithInitialUrl(services);

  expect(takePendingLink().destination.sessionId).toBe(PUSHED_SESSION_ID);
});
