import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PagerProps } from "../../src/platform/types";

export function FakePager({ index, children }: PagerProps): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((page, pageIndex) => (
      <View
        key={page.key}
        testID={pageIndex === index ? undefined : "inactive-page"}
        style={pageIndex === index ? styles.activePage : styles.inactivePage}
      >
        {page}
      </View>
    ));
}

const styles = StyleSheet.create({
  activePage: { flex: 1 },
  inactivePage: { display: "none" },
});
