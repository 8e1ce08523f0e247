import LogOut from "lucide-react-native/icons/log-out";
import { create } from "zustand";

import { Banner } from "../../ui/Banner";

const useNoticeStore = create(() => ({ hasEnded: false }));

/** Records whether the last sign-in was ended by the server, and not by the user. */
export function setSignInEnded(hasEnded: boolean) {
  useNoticeStore.setState({ hasEnded });
}

export function SignInEndedNotice() {
  const hasEnded = useNoticeStore((state) => state.hasEnded);
  if (!hasEnded) return null;
  return (
    <Banner
      icon={LogOut}
      message="You were signed out, but anything unsent is kept until you sign in again."
    />
  );
}
