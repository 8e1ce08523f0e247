import type { StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";

import { useClient } from "../../client/hooks/useClient";
import type { UploadDestination } from "../../client/uploadQueue";
import { useServices } from "../../platform/services";
import type { LocalFile } from "../../platform/types";
import { showToast } from "../../ui/overlays/showToast";
import { PhotoCapture } from "./camera/PhotoCapture";
import { getFileErrorMessage, preparePhoto } from "./uploads/prepareFile";

export function CameraScreen({ route }: StaticScreenProps<Readonly<UploadDestination>>) {
  const { media } = useServices();
  const { uploads } = useClient();

  async function sendPhoto(photo: LocalFile): Promise<boolean> {
    try {
      await uploads.enqueueFile(randomUUID(), await preparePhoto(media, photo), route.params);
      return true;
    } catch (error) {
      showToast({ tone: "danger", message: getFileErrorMessage(error, photo) });
      return false;
    }
  }

  return <PhotoCapture initialFacing="back" confirmLabel="Send" onConfirm={sendPhoto} />;
}
