import { useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { createStyles } from "../../../theme/createStyles";
import { Text } from "../../../ui/Text";
import { splitLines } from "./textMerge";

/** Of the window, so that two cards and the buttons fit on a small phone. */
const MAX_HEIGHT_FRACTION = 0.17;
/** How much of the common text stays visible above the first difference. */
const CONTEXT_HEIGHT = 21;

interface VersionCardProps {
  heading: string;
  /** Undefined for a deletion. */
  text: string | undefined;
  /** Lines in common with this text are dimmed, and the card opens at the first difference. */
  otherText?: string;
}

/** One version of a text, for a sheet with `isDraggedByHandleOnly`. Long text scrolls. */
export function VersionCard({ heading, text, otherText = "" }: VersionCardProps) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const scrollViewRef = useRef<ScrollView>(null);
  const { prefix, difference, suffix } = splitLines(text ?? "", otherText);

  function scrollToDifference(offset: number) {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset - CONTEXT_HEIGHT), animated: false });
  }

  return (
    <View style={styles.card}>
      <Text variant="secondary" weight="semibold" color="muted" numberOfLines={1}>
        {heading}
      </Text>
      {text ? (
        <ScrollView
          ref={scrollViewRef}
          nestedScrollEnabled
          persistentScrollbar
          style={{ maxHeight }}
        >
          <Lines lines={prefix} color="muted" />
          <View onLayout={({ nativeEvent }) => scrollToDifference(nativeEvent.layout.y)}>
            <Lines lines={difference} color="text" />
          </View>
          <Lines lines={suffix} color="muted" />
        </ScrollView>
      ) : (
        <Text color="muted">{text === undefined ? "Deleted" : "Empty"}</Text>
      )}
    </View>
  );
}

function Lines({ lines, color }: { lines: string[]; color: "text" | "muted" }) {
  if (lines.length === 0) return null;
  return (
    <Text selectable align="content" color={color}>
      {lines.join("\n")}
    </Text>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
}));
