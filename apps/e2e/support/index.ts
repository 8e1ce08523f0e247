export { expect } from "@playwright/test";

export {
  fillField,
  getButton,
  getMessage,
  openAccountScreen,
  pressButton,
  sendMessage,
  signInWithEmail,
} from "./controls";
export { openLink, pickFiles, setPermission } from "./device";
export { test } from "./fixtures";
export {
  countTouches,
  dragAndDrop,
  longPress,
  movePointerTo,
  startDrag,
  startSwipe,
  swipeRow,
} from "./gestures";
export { readMails, readSignInCode } from "./mail";
export { failRequests, goOffline, goOnline, holdRequests } from "./network";
export { getSessionLink, launchApp } from "./phone";
export { defineScene } from "./scene";
export { createSharedSession } from "./sharedSession";
export { createUniqueEmail } from "./TestUser";
