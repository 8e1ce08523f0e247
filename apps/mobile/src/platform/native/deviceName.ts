import * as Device from "expo-device";
import { Platform } from "react-native";

/** iOS reports only "iPhone" as the name, and Android's model is often a code such as SM-S918B. */
export function getDeviceName(): string | undefined {
  const assignedName = Platform.OS === "android" ? Device.deviceName : null;
  return assignedName ?? Device.modelName ?? undefined;
}
