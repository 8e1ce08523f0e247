import { useState } from "react";
import { View } from "react-native";

import type { Schemas } from "../../../api/types";
import { formatNumber } from "../../../lib/text";
import { createStyles } from "../../../theme/createStyles";
import { Button } from "../../../ui/Button";
import { SectionHeader } from "../../../ui/SectionHeader";
import { Text } from "../../../ui/Text";

const COLLAPSED_EXAMPLE_COUNT = 3;

type ReportEntry = Schemas["ImportReportEntry"];

function ReportRow({ entry: { message, count, examples } }: { entry: ReportEntry }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleExamples = isExpanded ? examples : examples.slice(0, COLLAPSED_EXAMPLE_COUNT);
  const hiddenCount = examples.length - visibleExamples.length;
  const unlistedCount = examples.length > 0 ? count - examples.length : 0;

  return (
    <View style={styles.row}>
      <Text weight="medium">{message}</Text>
      {visibleExamples.map((example, index) => (
        <Text key={index} variant="secondary" color="muted" numberOfLines={2}>
          {example}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          size="small"
          label={`Show ${formatNumber(hiddenCount)} more`}
          onPress={() => setIsExpanded(true)}
          style={styles.button}
        />
      )}
      {hiddenCount === 0 && unlistedCount > 0 && (
        <Text variant="secondary" color="muted">{`and ${formatNumber(unlistedCount)} more`}</Text>
      )}
    </View>
  );
}

/** What the import skips or changes, with the rows concerned. */
export function ImportReport({ title, entries }: { title: string; entries: ReportEntry[] }) {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {entries.map((entry) => (
        <ReportRow key={entry.kind} entry={entry} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  button: { alignSelf: "flex-start", marginBottom: -10, paddingHorizontal: 0 },
}));
