import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { createRef } from "react";

import { Camera } from "./Camera";

test("takePhoto resolves to a named JPEG file", async () => {
  const capture = new File(Paths.cache, "capture.jpg");
  capture.write("12345");
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue({ uri: capture.uri });
  const ref = createRef();
  render(<Camera ref={ref} facing="back" onReady={jest.fn()} />);

  await expect(ref.current.takePhoto()).resolves.toEqual({
    uri: capture.uri,
    name: expect.stringMatching(/^Photo .+\.jpg$/),
    mime: "image/jpeg",
    sizeBytes: 5,
  });
});

test("reports a camera that fails to start", () => {
  const onError = jest.fn();
  render(<Camera ref={createRef()} facing="back" onReady={jest.fn()} onError={onError} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), "mountError", { message: "Camera in use" });

  expect(onError).toHaveBeenCalledWith("Camera in use");
});
