import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { createStyles } from "../../../theme/createStyles";
import { Touchable } from "../../../ui/Touchable";
import { showProfile } from "../../people/showProfile";
import { UserAvatar } from "../../people/UserAvatar";
import { MessageHeader } from "./MessageHeader";

interface MessageFrameProps {
  authorId: string;
  time?: string;
  hasHeader: boolean;
  isHighlighted?: boolean;
  onShowActions?: () => void;
  children: ReactNode;
}

/**
 * A flat message row. A long press anywhere opens its actions. The row is not one accessible
 * element, which would hide its links and cards, so a button opens them too: the time in the
 * header, or the empty avatar column of a row without one.
 */
export function MessageFrame(props: MessageFrameProps) {
  const { authorId, time, hasHeader, isHighlighted, onShowActions, children } = props;
  const styles = useStyles();

  function renderGutter() {
    if (hasHeader) {
      // Screen readers and keyboards reach the profile through the name.
      return (
        <Touchable
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={() => showProfile(authorId)}
          onLongPress={onShowActions}
          style={[styles.gutter, styles.avatar]}
        >
          <UserAvatar userId={authorId} />
        </Touchable>
      );
    }
    if (!onShowActions) return <View style={styles.gutter} />;
    return (
      <Touchable
        accessibilityRole="button"
        aria-label="Message actions"
        onPress={onShowActions}
        style={styles.gutter}
      />
    );
  }

  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      testID={isHighlighted ? "highlighted-message" : "message"}
      feedback="highlight"
      // Without a delay, every scroll would flash the row that it starts on.
      unstable_pressDelay={100}
      delayLongPress={300}
      onPress={() => Keyboard.dismiss()}
      onLongPress={onShowActions}
      style={[styles.row, hasHeader && styles.firstRow, isHighlighted && styles.highlighted]}
    >
      {renderGutter()}
      <View style={styles.content}>
        {hasHeader && (
          <MessageHeader
            authorId={authorId}
            time={time}
            onShowProfile={() => showProfile(authorId)}
            onShowActions={onShowActions}
          />
        )}
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, tones }) => ({
  row: {
    minHeight: 0,
    flexDirection: "row",
    paddingVertical: 2,
    paddingHorizontal: spacing.gutter,
  },
  firstRow: { marginTop: spacing.xs, paddingTop: 6 },
  highlighted: { backgroundColor: tones.warning.background },
  gutter: { width: 46, minHeight: 0, paddingTop: 2, justifyContent: "flex-start" },
  avatar: { alignSelf: "flex-start" },
  content: { flex: 1 },
}));
