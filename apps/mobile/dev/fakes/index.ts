import type { Services } from "../../src/platform/services";
import { fakeCalendar } from "./fakeCalendar";
import { FakeCamera } from "./FakeCamera";
import { fakeConnectivity } from "./fakeConnectivity";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { fakeDownloads } from "./fakeDownloads";
import { emitLink, fakeLinks, linkRecords } from "./fakeLinks";
import { fakeMedia } from "./fakeMedia";
import { FakePager } from "./FakePager";
import {
  emitPush,
  fakePushGateway,
  listScheduledPushes,
  pushRecords,
  runPoll,
} from "./fakePushGateway";
import { FakeSpanInput } from "./FakeSpanInput";
import { fakeUploads } from "./fakeUploads";

/** Browser stand-ins for the device modules. */
export const fakeServices: Services = {
  defaultServerUrl: undefined,
  deviceName: "Browser preview",
  Pager: FakePager,
  Camera: FakeCamera,
  SpanInput: FakeSpanInput,
  dateTimePicker: { presentation: "inline", Picker: FakeDateTimePicker },
  media: fakeMedia,
  uploads: fakeUploads,
  downloads: fakeDownloads,
  push: fakePushGateway,
  links: fakeLinks,
  calendar: fakeCalendar,
  connectivity: fakeConnectivity,
  runtime: { hasStaleTimeZone: () => false, reloadApp: async () => location.reload() },
  hideSplashScreen: () => undefined,
};

// For the browser console and end-to-end tests.
Object.assign(window, {
  threadworkFakes: { emitPush, runPoll, pushRecords, listScheduledPushes, emitLink, linkRecords },
});
