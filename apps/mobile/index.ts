import { nativeServices } from "./src/platform/native/nativeServices";
import { registerApp } from "./src/registerApp";
import { syncNativeColorScheme } from "./src/theme/syncNativeColorScheme";

syncNativeColorScheme();
registerApp(nativeServices);
