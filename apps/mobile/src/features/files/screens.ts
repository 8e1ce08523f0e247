import { AvatarCameraScreen } from "./AvatarCameraScreen";
import { CameraScreen } from "./CameraScreen";
import { FileScreen } from "./FileScreen";
import { PhotoScreen } from "./PhotoScreen";

// The back gesture would conflict with swiping between photos.
const IMMERSIVE_OPTIONS = { animation: "fade", gestureEnabled: false } as const;

export const fileScreens = {
  File: FileScreen,
  Photo: { screen: PhotoScreen, options: IMMERSIVE_OPTIONS },
  Camera: { screen: CameraScreen, options: IMMERSIVE_OPTIONS },
  AvatarCamera: { screen: AvatarCameraScreen, options: IMMERSIVE_OPTIONS },
};
