import { CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { useImperativeHandle, useRef, type ReactNode } from "react";

import { createPhotoName } from "../fileNames";
import type { CameraProps, LocalFile } from "../types";

export function Camera({ ref, facing, flash, onReady, onError, style }: CameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  async function takePhoto(): Promise<LocalFile> {
    if (!cameraRef.current) throw new Error("takePhoto was called on an unmounted Camera");
    const { uri } = await cameraRef.current.takePictureAsync();
    return {
      uri,
      name: createPhotoName(new Date()),
      mime: "image/jpeg",
      sizeBytes: new File(uri).size,
    };
  }

  useImperativeHandle(ref, () => ({ takePhoto }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing={facing}
      flash={flash}
      // The app is locked to portrait; without this, iOS saves landscape shots sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(message)}
    />
  );
}
