import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "../../../theme/ThemeProvider";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { Text } from "../../../ui/Text";

interface PageStatusProps {
  query: { isError: boolean; isFetching: boolean; refetch: () => Promise<unknown> };
  failureMessage: string;
}

/** The end of a list that has more to load: a spinner, or the failure with Retry. */
export function PageStatus({ query, failureMessage }: PageStatusProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      {query.isError && !query.isFetching ? (
        <>
          <Text variant="secondary" color="muted" style={styles.message}>
            {failureMessage}
          </Text>
          <Button variant="plain" size="small" label="Retry" onPress={() => void query.refetch()} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading more" color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
  },
  message: { flexShrink: 1 },
});
