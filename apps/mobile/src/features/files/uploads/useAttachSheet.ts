import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import Camera from "lucide-react-native/icons/camera";
import FileUp from "lucide-react-native/icons/file-up";
import Images from "lucide-react-native/icons/images";

import { LIMITS } from "../../../api/generated/limits";
import { useClient } from "../../../client/hooks/useClient";
import type { UploadDestination } from "../../../client/uploadQueue";
import { formatFileSize } from "../../../lib/fileSize";
import { playHaptic } from "../../../platform/haptics";
import { useServices } from "../../../platform/services";
import type { LocalFile } from "../../../platform/types";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { showError } from "../../../ui/overlays/showError";
import { showToast } from "../../../ui/overlays/showToast";
import { useCameraAccess } from "../camera/useCameraAccess";
import { chooseDocumentVersions } from "./chooseDocumentVersions";
import {
  getFileErrorMessage,
  prepareDocument,
  preparePhoto,
  validateFileSize,
  type PreparedDocument,
} from "./prepareFile";

const MAX_PHOTO_COUNT = 20;

function showFileErrors([firstMessage, ...otherMessages]: string[]) {
  if (firstMessage === undefined) return;
  const summary = otherMessages.length ? `${otherMessages.length + 1} files weren't added. ` : "";
  playHaptic("error");
  showToast({ tone: "danger", message: summary + firstMessage });
}

/** Returns a function that offers photos, the camera and files, and uploads what is chosen. */
export function useAttachSheet(destination: UploadDestination) {
  const navigation = useNavigation();
  const { media } = useServices();
  const { uploads } = useClient();
  const requestCamera = useCameraAccess();

  // One at a time, since a decoded photo takes tens of megabytes.
  async function enqueueFiles(
    files: LocalFile[],
    prepareFile: (file: LocalFile) => LocalFile | Promise<LocalFile>,
  ) {
    const errorMessages: string[] = [];
    for (const file of files) {
      try {
        await uploads.enqueueFile(randomUUID(), await prepareFile(file), destination);
      } catch (error) {
        errorMessages.push(getFileErrorMessage(error, file));
      }
    }
    showFileErrors(errorMessages);
  }

  async function attachPhotos() {
    const photos = await media.pickPhotos({ limit: MAX_PHOTO_COUNT });
    await enqueueFiles(photos, (photo) => preparePhoto(media, photo));
  }

  async function attachDocuments() {
    const documents: PreparedDocument[] = [];
    for (const file of await media.pickDocuments()) {
      documents.push(await prepareDocument(media, file));
    }
    await enqueueFiles(await chooseDocumentVersions(documents), validateFileSize);
  }

  async function openCamera() {
    if (await requestCamera()) navigation.navigate("Camera", destination);
  }

  return (title: string, { isPhotosOnly = false } = {}) =>
    showActionSheet({
      title,
      actions: [
        {
          label: "Photos",
          description: `Choose up to ${MAX_PHOTO_COUNT}, sent compressed`,
          icon: Images,
          onPress: () => attachPhotos().catch(showError),
        },
        {
          label: "Camera",
          description: "Take a photo now",
          icon: Camera,
          onPress: () => openCamera().catch(showError),
        },
        !isPhotosOnly && {
          label: "File",
          description: `Any kind, up to ${formatFileSize(LIMITS.fileBytes)} each`,
          icon: FileUp,
          onPress: () => attachDocuments().catch(showError),
        },
      ],
    });
}
