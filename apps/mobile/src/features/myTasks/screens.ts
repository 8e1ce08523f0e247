import { MyCalendarScreen } from "./MyCalendarScreen";

export const myTaskScreens = {
  MyCalendar: MyCalendarScreen,
};
