import { useState } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import type { FileItem } from "../../../api/types";
import { useIsOffline } from "../../../client/hooks/useClient";
import { useImageSource } from "../../../client/hooks/useImageSource";
import { useTheme } from "../../../theme/ThemeProvider";
import { spacing } from "../../../theme/tokens";
import { RetryingImage } from "../../../ui/RetryingImage";
import { Text } from "../../../ui/Text";
import { getAspectRatio } from "./photoLayout";
import { useThumbnailSource } from "./Thumbnail";

/** Zooming needs full resolution. A larger image, uploaded through the API, may exhaust memory. */
const MAX_DECODED_EDGE = 4096;

/** A full-size photo. Its thumbnail, which is usually cached, is the placeholder. */
export function ViewerPhoto({ photo }: { photo: FileItem }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const size = fitContainer(getAspectRatio(photo), useWindowDimensions());
  const thumbnailSource = useThumbnailSource(photo);
  const source = useImageSource(`/files/${photo.id}`);
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  return (
    <View style={[styles.frame, size]}>
      {status === "loading" && <ActivityIndicator color={colors.onHeaderMuted} />}
      {status === "failed" && (
        <Text color="onHeaderMuted" align="center">
          {isOffline
            ? "This photo will load when you're online."
            : "Couldn't load this photo. Trying again…"}
        </Text>
      )}
      {status !== "loaded" && thumbnailSource && <RetryingImage source={thumbnailSource} />}
      {source && (
        <RetryingImage
          source={source}
          accessibilityLabel={photo.name}
          // A decoded full-size photo would evict the thumbnails from the memory cache.
          cachePolicy="disk"
          allowDownscaling={Math.max(photo.width ?? 0, photo.height ?? 0) > MAX_DECODED_EDGE}
          onStatusChange={setStatus}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.xl },
});
