import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import type { FileItem } from "../../../api/types";
import { useIsOffline } from "../../../client/hooks/useClient";
import { useImageSource } from "../../../client/hooks/useImageSource";
import { useTheme } from "../../../theme/ThemeProvider";
import { spacing } from "../../../theme/tokens";
import { Text } from "../../../ui/Text";
import { getAspectRatio } from "./photoLayout";
import { useThumbnailSource } from "./Thumbnail";
import { useImageRetry } from "./useImageRetry";

/** Zooming needs full resolution. A larger image, uploaded through the API, may exhaust memory. */
const MAX_DECODED_EDGE = 4096;

/** A full-size photo. Its thumbnail, which is usually cached, is the placeholder. */
export function ViewerPhoto({ photo }: { photo: FileItem }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const size = fitContainer(getAspectRatio(photo), useWindowDimensions());
  const thumbnailSource = useThumbnailSource(photo);
  const source = useImageSource(`/files/${photo.id}`);
  const retry = useImageRetry(photo.id);
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  return (
    <View style={[styles.frame, size]}>
      {status === "loading" && <ActivityIndicator color={colors.onHeaderMuted} />}
      {status === "failed" && (
        <Text color="onHeaderMuted" align="center">
          {isOffline ? "This photo will load when you're online." : "Couldn't load this photo."}
        </Text>
      )}
      {status !== "loaded" && thumbnailSource && (
        <Image
          source={thumbnailSource}
          cachePolicy="memory-disk"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        key={retry.key}
        source={source}
        accessibilityLabel={photo.name}
        accessibilityIgnoresInvertColors
        allowDownscaling={Math.max(photo.width ?? 0, photo.height ?? 0) > MAX_DECODED_EDGE}
        onLoad={() => setStatus("loaded")}
        onError={() => {
          setStatus("failed");
          retry.onError();
        }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.xl },
});
