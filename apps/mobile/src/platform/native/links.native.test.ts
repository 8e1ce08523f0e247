import { Linking, Platform, Share } from "react-native";

import { createLinks } from "./links";

const url = "threadwork://s/1";

test("the launch URL is returned once", async () => {
  Linking.getInitialURL.mockResolvedValue(url);
  const links = createLinks();

  const results = [await links.getInitialUrl(), await links.getInitialUrl()];

  expect(results).toEqual([url, null]);
});

test("a subscriber receives links while the app runs", () => {
  const listener = jest.fn();
  createLinks().subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url });

  expect(listener).toHaveBeenCalledWith(url);
});

test("openMap searches the platform's maps app for the encoded query", async () => {
  await createLinks().openMap("Café & Bar (2nd floor)");

  const searchUrl = { ios: "https://maps.apple.com/?q=", android: "geo:0,0?q=" }[Platform.OS];
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `${searchUrl}Caf%C3%A9%20%26%20Bar%20%282nd%20floor%29`,
  );
});

test("shareText opens the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await createLinks().shareText(url);

  expect(share).toHaveBeenCalledWith({ message: url });
});
