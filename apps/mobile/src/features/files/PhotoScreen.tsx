import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react";
import type { GalleryRefType } from "react-native-zoom-toolkit";

import { ImmersiveScreen } from "./ImmersiveScreen";
import { PhotoViewer } from "./photos/PhotoViewer";
import { usePhotos } from "./photos/usePhotos";

/** The next page loads when at most this many loaded photos follow the current one. */
const PREFETCH_COUNT = 10;

interface Position {
  galleryIndex: number;
  /** Undefined after a swipe, until the next render looks it up. */
  photoId?: string;
}

/** The session's photos at full size, starting at `fileId`. */
export function PhotoScreen({ route }: StaticScreenProps<{ sessionId: string; fileId: string }>) {
  const { sessionId, fileId } = route.params;
  const navigation = useNavigation();
  const { query, photos, contiguousCount } = usePhotos(sessionId);
  const galleryRef = useRef<GalleryRefType>(null);
  const [position, setPosition] = useState<Position>(() => ({
    photoId: fileId,
    galleryIndex: photos.findIndex(({ id }) => id === fileId),
  }));

  // The index follows the current photo when the list changes, or a neighbor if it is deleted.
  const foundIndex = photos.findIndex(({ id }) => id === position.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(position.galleryIndex, photos.length - 1);
  const photo = photos[index];
  if (photo && photo.id !== position.photoId) setPosition({ ...position, photoId: photo.id });

  useLayoutEffect(() => {
    if (index !== position.galleryIndex) galleryRef.current?.setIndex(index);
  }, [index, position.galleryIndex]);

  const { fetchNextPage } = query;
  const shouldLoadPage =
    query.hasNextPage && query.isSuccess && index + PREFETCH_COUNT >= contiguousCount;
  useEffect(() => {
    if (shouldLoadPage) void fetchNextPage({ cancelRefetch: false });
  }, [shouldLoadPage, contiguousCount, fetchNextPage]);

  const shouldClose = !photo && !query.isPending;
  useEffect(() => {
    if (shouldClose && navigation.isFocused()) navigation.goBack();
  }, [shouldClose, navigation]);

  // The gallery keeps the first callback that it receives, so this one cannot read `photos`.
  const handleIndexChange = useCallback((galleryIndex: number) => {
    setPosition((current) => (current.galleryIndex === galleryIndex ? current : { galleryIndex }));
  }, []);

  if (!photo) return <ImmersiveScreen onClose={() => navigation.goBack()}>{null}</ImmersiveScreen>;
  return (
    <PhotoViewer
      photos={photos}
      photo={photo}
      index={index}
      isComplete={query.isSuccess && !query.hasNextPage}
      galleryRef={galleryRef}
      onIndexChange={handleIndexChange}
    />
  );
}
