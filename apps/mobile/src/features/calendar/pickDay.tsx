import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatMonth } from "../../lib/dateFormat";
import { spacing } from "../../theme/tokens";
import { IconButton } from "../../ui/IconButton";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { SheetBody } from "../../ui/overlays/SheetBody";
import { Text } from "../../ui/Text";
import { MonthGrid } from "./MonthGrid";
import { shiftPeriod, type Period } from "./periods";

const TITLE = "Go to a day";

/** Opens a day picker at `period`. Resolves to undefined when dismissed. */
export function pickDay(period: Period): Promise<Date | undefined> {
  return presentOverlay<Date>({ label: TITLE }, (close) => (
    <DayPicker period={period} onPick={close} />
  ));
}

function DayPicker({ period, onPick }: { period: Period; onPick: (day: Date) => void }) {
  const [offset, setOffset] = useState(0);
  const month = shiftPeriod({ ...period, mode: "month" }, offset);
  return (
    <SheetBody title={TITLE}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setOffset(offset - 1)}
        />
        <Text aria-live="polite" variant="row" weight="semibold">
          {formatMonth(month.date)}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => setOffset(offset + 1)} />
      </View>
      <View style={styles.grid}>
        <MonthGrid month={month} selectedDay={period.date} today={new Date()} onDayPress={onPick} />
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.sm,
  },
  // The height of six weeks, so that the buttons keep their position in every month.
  grid: { minHeight: 328 },
});
