import { useAvatarUpload } from "./avatar/useAvatarUpload";
import { PhotoCapture } from "./camera/PhotoCapture";

export function AvatarCameraScreen() {
  const uploadAvatar = useAvatarUpload();
  return <PhotoCapture initialFacing="front" confirmLabel="Use photo" onConfirm={uploadAvatar} />;
}
