import { isSameMonth } from "date-fns/isSameMonth";

import type { FileItem } from "../../../api/types";

export const COLUMN_COUNT = 3;
const MIN_PREVIEW_EDGE = 88;

export interface Size {
  width: number;
  height: number;
}

export function getAspectRatio({ width, height }: Pick<FileItem, "width" | "height">): number {
  return (width ?? 1) / (height ?? 1);
}

/** Fits a photo into `bounds` without enlarging it. A tiny or very narrow one is cropped. */
export function getPreviewSize(photo: Pick<FileItem, "width" | "height">, bounds: Size): Size {
  const width = photo.width ?? bounds.width;
  const height = photo.height ?? bounds.height;
  const scale = Math.min(1, bounds.width / width, bounds.height / height);
  return {
    width: Math.max(MIN_PREVIEW_EDGE, Math.round(width * scale)),
    height: Math.max(MIN_PREVIEW_EDGE, Math.round(height * scale)),
  };
}

export interface GridRow {
  photos: [FileItem, ...FileItem[]];
  startsMonth: boolean;
}

/** Splits sorted photos into rows. Each month, in the phone's time zone, starts a new row. */
export function groupIntoRows(photos: FileItem[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    const startsMonth = !row || !isSameMonth(row.photos[0].createdAt, photo.createdAt);
    if (row && !startsMonth && row.photos.length < COLUMN_COUNT) row.photos.push(photo);
    else rows.push({ photos: [photo], startsMonth });
  }
  return rows;
}
