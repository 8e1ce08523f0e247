import Globe from "lucide-react-native/icons/globe";
import { StyleSheet, View } from "react-native";

import { Tag } from "../../ui/Tag";
import { OUTSIDE_LABEL } from "./identity";

export function OutsideTag() {
  return (
    <View style={styles.row}>
      <Tag label={OUTSIDE_LABEL} tone="warning" icon={Globe} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", marginTop: 2 } });
