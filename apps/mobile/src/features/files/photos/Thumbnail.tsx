import type { ImageSource } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { View, type StyleProp, type ViewStyle } from "react-native";

import type { FileItem } from "../../../api/types";
import { useImageSource } from "../../../client/hooks/useImageSource";
import { createStyles } from "../../../theme/createStyles";
import { Icon } from "../../../ui/Icon";
import { RetryingImage } from "../../../ui/RetryingImage";

/** Null until the server has made the thumbnail. The original is never a fallback. */
export function useThumbnailSource(file: FileItem): ImageSource | null {
  return useImageSource(file.hasThumbnail ? `/files/${file.id}/thumbnail` : null);
}

/** `style` sets the size, so that loading never changes the layout. */
export function Thumbnail({ file, style }: { file: FileItem; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const source = useThumbnailSource(file);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon icon={ImageIcon} size={24} color="borderStrong" />
      {source && <RetryingImage source={source} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.fill,
  },
}));
