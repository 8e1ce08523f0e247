import type { DeviceCalendar } from "../../src/platform/types";
import { showSystemBanner } from "./systemBanner";

export const fakeCalendar: DeviceCalendar = {
  async showEventForm({ title, start, rule }) {
    showSystemBanner({
      testId: "calendar-banner",
      title: "A phone opens its calendar here",
      body: [title, start.toLocaleString(), rule].filter(Boolean).join(" · "),
    });
    return "closed";
  },
};
