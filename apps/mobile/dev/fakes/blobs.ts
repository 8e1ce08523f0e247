import { DEFAULT_MIME } from "../../src/platform/fileNames";
import type { LocalFile } from "../../src/platform/types";

export function toLocalFile(blob: Blob, name: string): LocalFile {
  return {
    uri: URL.createObjectURL(blob),
    name,
    mime: blob.type || DEFAULT_MIME,
    sizeBytes: blob.size,
  };
}

export async function readBlob(file: LocalFile): Promise<Blob> {
  const response = await fetch(file.uri);
  return response.blob();
}

export function createCanvasContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error(`Cannot create a 2D canvas of ${width}×${height} px`);
  return context;
}
