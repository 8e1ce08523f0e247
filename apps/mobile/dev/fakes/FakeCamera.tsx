import { useEffect, useImperativeHandle, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createPhotoName } from "../../src/platform/fileNames";
import type { CameraProps, LocalFile } from "../../src/platform/types";
import { createCanvasContext, toLocalFile } from "./blobs";

const COLOR_BARS = ["#e5e7eb", "#fcd34d", "#6cb4ee", "#6ee7b7", "#c4b5fd", "#fca5a5"];
const PHOTO_WIDTH = 3024;
const PHOTO_HEIGHT = 4032;

async function takePhoto(): Promise<LocalFile> {
  const context = createCanvasContext(PHOTO_WIDTH, PHOTO_HEIGHT);
  const barWidth = PHOTO_WIDTH / COLOR_BARS.length;
  COLOR_BARS.forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect(index * barWidth, 0, barWidth, PHOTO_HEIGHT);
  });
  const blob = await context.canvas.convertToBlob({ type: "image/jpeg" });
  return toLocalFile(blob, createPhotoName(new Date()));
}

/** Shows, and photographs, a test pattern. */
export function FakeCamera({ ref, onReady, style }: CameraProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePhoto }));
  useEffect(() => {
    onReady();
  }, [onReady]);

  return (
    <View style={[styles.viewfinder, style]}>
      {COLOR_BARS.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.bar, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexDirection: "row" },
  bar: { flex: 1 },
});
