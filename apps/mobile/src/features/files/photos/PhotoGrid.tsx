import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { FileItem } from "../../../api/types";
import { formatMonth } from "../../../lib/dateFormat";
import { FLOATING_BUTTON_CLEARANCE } from "../../../ui/FloatingButton";
import { RecyclerList } from "../../../ui/RecyclerList";
import { SectionHeader } from "../../../ui/SectionHeader";
import { Skeleton } from "../../../ui/Skeleton";
import { Touchable } from "../../../ui/Touchable";
import { useFileActions } from "../useFileActions";
import { COLUMN_COUNT, groupIntoRows, type GridRow } from "./photoLayout";
import { Thumbnail } from "./Thumbnail";

const COLUMN_INDEXES = [...Array(COLUMN_COUNT).keys()];
const GAP = 2;

interface PhotoGridProps {
  sessionId: string;
  photos: FileItem[];
  header: ReactElement;
  footer: ReactElement | null;
  onEndReached: () => void;
}

export function PhotoGrid({ sessionId, photos, header, footer, onEndReached }: PhotoGridProps) {
  const navigation = useNavigation();
  const { showFileActions } = useFileActions(sessionId);
  const rows = useMemo(() => groupIntoRows(photos), [photos]);

  function renderCell(photo: FileItem | undefined, columnIndex: number) {
    if (!photo) return <View key={columnIndex} style={styles.cell} />;
    return (
      <Touchable
        key={columnIndex}
        role="button"
        aria-label={`Photo ${photo.name}`}
        onPress={() => navigation.navigate("Photo", { sessionId, fileId: photo.id })}
        onLongPress={() => showFileActions(photo)}
        style={styles.cell}
      >
        <Thumbnail file={photo} style={StyleSheet.absoluteFill} />
      </Touchable>
    );
  }

  function renderRow({ photos: rowPhotos, startsMonth }: GridRow) {
    return (
      <>
        {startsMonth && <SectionHeader title={formatMonth(rowPhotos[0].createdAt)} />}
        <View style={styles.row}>
          {COLUMN_INDEXES.map((index) => renderCell(rowPhotos[index], index))}
        </View>
      </>
    );
  }

  return (
    <RecyclerList
      data={rows}
      keyExtractor={(row) => row.photos[0].id}
      getItemType={({ startsMonth }) => (startsMonth ? "monthStart" : "row")}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.list}
    />
  );
}

export function PhotoGridSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {[...Array(rowCount).keys()].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {COLUMN_INDEXES.map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <Skeleton radius={0} style={styles.skeleton} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { flexDirection: "row", gap: GAP, paddingTop: GAP },
  cell: { flex: 1, aspectRatio: 1 },
  skeleton: { flexGrow: 1 },
});
