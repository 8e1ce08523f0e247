import { useWindowDimensions, View } from "react-native";

import { createStyles } from "../../../theme/createStyles";
import { Card } from "../../../ui/Card";
import { Skeleton } from "../../../ui/Skeleton";
import {
  BOARD_GUTTER,
  CARD_GAP,
  COLUMN_GAP,
  COLUMN_HEADER_HEIGHT,
  getColumnWidth,
} from "./dragGeometry";

const TITLE_WIDTHS_BY_COLUMN = [["70%", "85%", "55%"], ["80%"]] as const;

export function BoardSkeleton() {
  const styles = useStyles();
  const width = getColumnWidth(useWindowDimensions().width);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.board}>
      {TITLE_WIDTHS_BY_COLUMN.map((titleWidths, columnIndex) => (
        <View key={columnIndex} style={[styles.column, { width }]}>
          {titleWidths.map((titleWidth) => (
            <Card key={titleWidth}>
              <Skeleton width={titleWidth} height={18} />
              <Skeleton width="40%" height={20} />
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  board: {
    flex: 1,
    flexDirection: "row",
    gap: COLUMN_GAP,
    overflow: "hidden",
    paddingLeft: BOARD_GUTTER,
    paddingBottom: 90,
  },
  column: {
    gap: CARD_GAP,
    paddingTop: COLUMN_HEADER_HEIGHT,
    paddingHorizontal: CARD_GAP,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
