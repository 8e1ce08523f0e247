import type { StaticScreenProps } from "@react-navigation/native";

import { useServices } from "../../platform/services";
import type { LocalFile } from "../../platform/types";
import { showToast } from "../../ui/overlays/showToast";
import { PhotoCapture } from "./camera/PhotoCapture";
import { getRefusalMessage, preparePhoto } from "./uploads/prepareFile";
import type { UploadDestination } from "./uploads/uploadQueue";
import { useUploadQueue } from "./UploadsProvider";

export function CameraScreen({ route }: StaticScreenProps<Readonly<UploadDestination>>) {
  const { media } = useServices();
  const queue = useUploadQueue();

  async function sendPhoto(photo: LocalFile): Promise<boolean> {
    try {
      await queue.enqueue(await preparePhoto(media, photo), route.params);
      return true;
    } catch (error) {
      showToast({ tone: "danger", message: getRefusalMessage(error, photo) });
      return false;
    }
  }

  return <PhotoCapture initialFacing="back" confirmLabel="Send" onConfirm={sendPhoto} />;
}
