import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { EmptyState } from "./EmptyState";

const FAILURE_CONTENT = {
  icon: TriangleAlert,
  tone: "danger",
  title: "Something went wrong",
  message: "This didn't load. Try again in a moment.",
} as const;

const OFFLINE_CONTENT = {
  icon: CloudOff,
  tone: "warning",
  title: "Not available offline",
  message: "This isn't saved on your phone yet. Check your connection and try again.",
} as const;

interface ErrorStateProps {
  onRetry: () => void;
  isOffline?: boolean;
  message?: string;
}

export function ErrorState({ onRetry, isOffline, message }: ErrorStateProps) {
  const content = isOffline ? OFFLINE_CONTENT : FAILURE_CONTENT;
  return (
    <EmptyState
      {...content}
      message={message ?? content.message}
      action={{ label: "Retry", icon: RotateCw, onPress: onRetry }}
    />
  );
}
