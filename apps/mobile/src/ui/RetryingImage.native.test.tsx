import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { createTestClient } from "../../test/createTestClient";
import { ClientProvider } from "../client/hooks/useClient";
import { ThemeProvider } from "../theme/ThemeProvider";
import { lightTheme } from "../theme/themes";
import { RetryingImage } from "./RetryingImage";

const mockRequestImage = jest.fn();
const BACKDROP = { backgroundColor: lightTheme.colors.imageBackdrop };

// Like the native view, it requests its source when it mounts.
jest.mock("expo-image", () => {
  const { useEffect } = require("react");
  const { View } = require("react-native");
  return {
    Image(props) {
      useEffect(() => void mockRequestImage(), []);
      return <View testID="image" {...props} />;
    },
  };
});

async function renderImage(options) {
  const { client, socket } = await createTestClient(options);
  const wrapper = ({ children }) => (
    <ThemeProvider>
      <ClientProvider client={client}>{children}</ClientProvider>
    </ThemeProvider>
  );
  render(<RetryingImage source={{ uri: "https://threadwork.test/a" }} />, { wrapper });
  await advanceTime(0);
  return socket;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function emitImageEvent(name) {
  fireEvent(screen.getByTestId("image"), name);
}

test("a loaded image has a backdrop that hides the placeholder", async () => {
  await renderImage();

  emitImageEvent("load");

  expect(screen.getByTestId("image")).toHaveStyle(BACKDROP);
});

test("a recycled image shows the placeholder until it has loaded", async () => {
  await renderImage();
  emitImageEvent("load");

  screen.rerender(<RetryingImage source={{ uri: "https://threadwork.test/b" }} />);

  expect(screen.getByTestId("image")).not.toHaveStyle(BACKDROP);
});

test("each failure is retried, with a delay of at most 30 seconds", async () => {
  await renderImage();

  for (const delayMs of [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]) {
    emitImageEvent("error");
    await advanceTime(delayMs);
  }

  expect(mockRequestImage).toHaveBeenCalledTimes(8);
});

test("a failure is not retried while offline", async () => {
  await renderImage({ isOffline: true });

  emitImageEvent("error");
  await advanceTime(60_000);

  expect(mockRequestImage).toHaveBeenCalledTimes(1);
});

test("an offline failure is retried after reconnecting", async () => {
  const socket = await renderImage({ isOffline: true });
  emitImageEvent("error");

  await act(async () => socket.goOnline());
  await advanceTime(1_000);

  expect(mockRequestImage).toHaveBeenCalledTimes(2);
});
