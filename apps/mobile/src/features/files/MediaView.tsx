import Images from "lucide-react-native/icons/images";
import Plus from "lucide-react-native/icons/plus";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { useIsEditable } from "../../client/hooks/useSession";
import { useSessionUploads } from "../../client/hooks/useUploads";
import { EmptyState } from "../../ui/EmptyState";
import { FloatingButton } from "../../ui/FloatingButton";
import { LoadState } from "../../ui/LoadState";
import { PartialListBanner } from "../../ui/PartialListBanner";
import type { SessionViewProps } from "../items/sessionViews";
import { PhotoGrid, PhotoGridSkeleton } from "./photos/PhotoGrid";
import { usePhotos } from "./photos/usePhotos";
import { UploadRow } from "./uploads/UploadRow";
import { useAttachSheet } from "./uploads/useAttachSheet";

const ADD_LABEL = "Add photos";

/** The session's photos. */
export function MediaView({ sessionId }: SessionViewProps) {
  const canUpload = useIsEditable(sessionId);
  const { query, photos, contiguousCount } = usePhotos(sessionId);
  const gridPhotos = useMemo(() => photos.slice(0, contiguousCount), [photos, contiguousCount]);
  const uploads = useSessionUploads(sessionId).filter(({ mime }) => mime.startsWith("image/"));
  const showAttachSheet = useAttachSheet({ sessionId });

  function showPhotoSheet() {
    showAttachSheet(ADD_LABEL, { isPhotosOnly: true });
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (gridPhotos.length === 0 && uploads.length === 0) {
    if (!query.isSuccess) {
      return <LoadState query={query} skeleton={<PhotoGridSkeleton rowCount={4} />} />;
    }
    return (
      <EmptyState
        icon={Images}
        title="No photos yet"
        message="Photos shared in this session are collected here."
        action={canUpload ? { label: ADD_LABEL, icon: Plus, onPress: showPhotoSheet } : undefined}
      />
    );
  }

  return (
    <View style={styles.view}>
      {query.isError && (
        <PartialListBanner
          noun="photos"
          onRetry={query.isFetchNextPageError ? loadNextPage : query.refetch}
        />
      )}
      <PhotoGrid
        sessionId={sessionId}
        photos={gridPhotos}
        header={
          <View>
            {uploads.map((upload) => (
              <UploadRow key={upload.id} upload={upload} />
            ))}
          </View>
        }
        footer={query.isFetching ? <PhotoGridSkeleton rowCount={1} /> : null}
        onEndReached={loadNextPage}
      />
      {canUpload && (
        <FloatingButton label="Photos" accessibilityLabel={ADD_LABEL} onPress={showPhotoSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
