import * as SplashScreen from "expo-splash-screen";

import type { Services } from "../services";
import { calendar } from "./calendar";
import { Camera } from "./Camera";
import { connectivity } from "./connectivity";
import { dateTimePicker } from "./dateTimePicker";
import { getDeviceName } from "./deviceName";
import { downloads } from "./downloads";
import { createLinks } from "./links";
import { media } from "./media";
import { Pager } from "./Pager";
import { createPushGateway } from "./pushGateway";
import { createRuntime } from "./runtime";
import { SpanInput } from "./SpanInput";
import { uploads } from "./uploads";

// Must run at module scope, before the first frame hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export const nativeServices: Services = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL || undefined,
  deviceName: getDeviceName(),
  Pager,
  Camera,
  SpanInput,
  dateTimePicker,
  media,
  uploads,
  downloads,
  push: createPushGateway(),
  links: createLinks(),
  calendar,
  connectivity,
  runtime: createRuntime(),
  hideSplashScreen: SplashScreen.hide,
};
