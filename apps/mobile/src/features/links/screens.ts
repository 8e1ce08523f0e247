import { LinkNotFoundScreen } from "./LinkNotFoundScreen";

export const linkScreens = {
  LinkNotFound: LinkNotFoundScreen,
};
