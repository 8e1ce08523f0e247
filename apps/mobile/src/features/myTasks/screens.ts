import { MyCalendarScreen } from "./MyCalendarScreen";

export const myTaskScreens = {
  // From iOS 26, a swipe anywhere goes back by default, which conflicts with the calendar's.
  MyCalendar: { screen: MyCalendarScreen, options: { fullScreenGestureEnabled: false } },
};
