import { Camera } from "expo-camera";
import * as DocumentPicker from "expo-document-picker";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { createPhotoName, DEFAULT_MIME } from "../fileNames";
import type { LocalFile, Media, PermissionStatus } from "../types";
import { prepareImage } from "./prepareImage";

// No `type` filter: it would rely on the MIME type that a provider reports, which for a CSV or JSON
// file can be text/comma-separated-values, application/vnd.ms-excel or application/octet-stream.
async function pickDocuments({ isMultiple = true } = {}): Promise<LocalFile[]> {
  const { assets } = await DocumentPicker.getDocumentAsync({
    multiple: isMultiple,
    // Android's copy is outside the directories that Expo Go lets a project read.
    copyToCacheDirectory: Platform.OS !== "android",
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mime: mimeType ?? DEFAULT_MIME,
    sizeBytes: size ?? new File(uri).size,
  }));
}

async function pickPhotos({ limit }: { limit: number }): Promise<LocalFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // A lower quality makes Android flatten an animated GIF; prepareImage compresses instead.
    quality: 1,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? createPhotoName(new Date()),
    mime: mimeType ?? DEFAULT_MIME,
    sizeBytes: fileSize ?? new File(uri).size,
  }));
}

async function requestCameraPermission(): Promise<PermissionStatus> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? "granted" : "denied";
}

export const media: Media = { pickDocuments, pickPhotos, requestCameraPermission, prepareImage };
