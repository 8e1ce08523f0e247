import { TrashScreen } from "./TrashScreen";

export const trashScreens = { Trash: TrashScreen };
