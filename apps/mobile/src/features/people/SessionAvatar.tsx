import type { Session } from "../../api/types";
import { Avatar } from "../../ui/Avatar";
import { UserAvatar } from "./UserAvatar";

interface SessionAvatarProps {
  session: Pick<Session, "id" | "name" | "directUserId">;
  size?: number;
}

/** A direct session has the other user's avatar. Its `name` is already that user's. */
export function SessionAvatar({ session, size }: SessionAvatarProps) {
  if (session.directUserId) return <UserAvatar userId={session.directUserId} size={size} />;
  return <Avatar id={session.id} name={session.name} size={size} initialCount={1} />;
}
