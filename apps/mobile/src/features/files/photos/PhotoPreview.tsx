import { useNavigation } from "@react-navigation/native";

import type { FileItem } from "../../../api/types";
import { createStyles } from "../../../theme/createStyles";
import { Touchable } from "../../../ui/Touchable";
import { getPreviewSize, type Size } from "./photoLayout";
import { Thumbnail } from "./Thumbnail";

interface PhotoPreviewProps {
  photo: FileItem;
  bounds: Size;
  onLongPress?: () => void;
}

/** A photo at its own aspect ratio. A tap opens the viewer. */
export function PhotoPreview({ photo, bounds, onLongPress }: PhotoPreviewProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const size = getPreviewSize(photo, bounds);
  return (
    <Touchable
      role="button"
      aria-label={`Photo ${photo.name}`}
      onPress={() => navigation.navigate("Photo", { sessionId: photo.sessionId, fileId: photo.id })}
      onLongPress={onLongPress}
      style={[styles.button, size]}
    >
      <Thumbnail file={photo} style={styles.thumbnail} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  button: { maxWidth: "100%" },
  thumbnail: { flex: 1, borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
}));
