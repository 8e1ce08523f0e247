import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share from "lucide-react-native/icons/share";
import { useCallback, useState, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import type { FileItem } from "../../../api/types";
import { useUser } from "../../../client/hooks/useUser";
import { formatRelativeTime } from "../../../lib/dateFormat";
import { formatNumber } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { IconButton } from "../../../ui/IconButton";
import { Text } from "../../../ui/Text";
import { ImmersiveScreen } from "../ImmersiveScreen";
import { useFileActions } from "../useFileActions";
import { ViewerPhoto } from "./ViewerPhoto";

interface PhotoViewerProps {
  photos: FileItem[];
  photo: FileItem;
  index: number;
  /** False while `photos` lacks some of the session's photos. */
  isComplete: boolean;
  galleryRef: RefObject<GalleryRefType | null>;
  onIndexChange: (index: number) => void;
}

function renderPhoto(photo: FileItem) {
  return <ViewerPhoto photo={photo} />;
}

export function PhotoViewer(props: PhotoViewerProps) {
  const { photos, photo, index, isComplete, galleryRef, onIndexChange } = props;
  const navigation = useNavigation();
  const uploader = useUser(photo.uploaderId);
  const { shareFile, showFileActions } = useFileActions(photo.sessionId);
  const [hasBars, setHasBars] = useState(true);

  // The gallery rebuilds its gestures whenever this callback changes.
  const toggleBars = useCallback(() => setHasBars((wereShown) => !wereShown), []);

  return (
    <ImmersiveScreen
      title={photo.name}
      subtitle={[uploader?.displayName, formatRelativeTime(photo.createdAt)]
        .filter(Boolean)
        .join(" · ")}
      hasBars={hasBars}
      onClose={() => navigation.goBack()}
      actions={
        <>
          <IconButton
            icon={Share}
            label="Share"
            color="onHeader"
            onPress={() => void shareFile(photo)}
          />
          <IconButton
            icon={Ellipsis}
            label="Photo actions"
            color="onHeader"
            onPress={() => showFileActions(photo)}
          />
        </>
      }
      footer={
        photos.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              color="onHeader"
              isDisabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <Text variant="secondary" color="onHeaderMuted">
              {isComplete ? `${formatNumber(index + 1)} of ${formatNumber(photos.length)}` : ""}
            </Text>
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              color="onHeader"
              isDisabled={index === photos.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          </>
        )
      }
    >
      {/* Its own stacking context keeps the gallery's z-indexed pages below the bars. */}
      <View collapsable={false} style={styles.gallery}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={index}
          keyExtractor={({ id }) => id}
          renderItem={renderPhoto}
          windowSize={3}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
          onIndexChange={onIndexChange}
          onTap={toggleBars}
        />
      </View>
    </ImmersiveScreen>
  );
}

const styles = StyleSheet.create({ gallery: { flex: 1, zIndex: 0 } });
