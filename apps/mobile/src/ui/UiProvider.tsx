import { useEffect, type ReactNode } from "react";
import { AppState, View } from "react-native";

import { clearDateFormatters } from "../lib/deviceLocale";
import { createStyles } from "../theme/createStyles";
import { OverlayHost } from "./overlays/OverlayHost";
import { dismissAllOverlays, useOverlayStore } from "./overlays/overlayStore";
import { clearToasts } from "./overlays/showToast";

/** Hosts sheets and toasts above `children`. Mount it inside every provider that a sheet reads. */
export function UiProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isCovered = useOverlayStore((state) => state.overlays.length > 0);

  // The user may have changed the locale, clock format or time zone in system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", clearDateFormatters);
    return () => subscription.remove();
  }, []);

  useEffect(
    () => () => {
      dismissAllOverlays();
      clearToasts();
    },
    [],
  );

  return (
    <View style={styles.root}>
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
      <OverlayHost />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  content: { flex: 1 },
}));
