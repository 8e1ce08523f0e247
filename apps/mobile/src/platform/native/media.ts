import { Camera } from "expo-camera";
import * as DocumentPicker from "expo-document-picker";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import { createPhotoName, DEFAULT_MIME } from "../fileNames";
import type { LocalFile, Media, PermissionStatus, PhotoPickResult } from "../types";
import { prepareImage } from "./prepareImage";

async function pickDocuments(): Promise<LocalFile[]> {
  const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mime: mimeType ?? DEFAULT_MIME,
    sizeBytes: size ?? new File(uri).size,
  }));
}

async function pickPhotos({ limit }: { limit: number }): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return { status: "denied" };

  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // A lower quality makes Android flatten an animated GIF; prepareImage compresses instead.
    quality: 1,
  });
  const files = (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? createPhotoName(new Date()),
    mime: mimeType ?? "image/jpeg",
    sizeBytes: fileSize ?? new File(uri).size,
  }));
  return { status: "picked", files };
}

async function requestCameraPermission(): Promise<PermissionStatus> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? "granted" : "denied";
}

export const media: Media = { pickDocuments, pickPhotos, requestCameraPermission, prepareImage };
