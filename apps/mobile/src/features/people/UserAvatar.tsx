import { useImageSource } from "../../client/hooks/useImageSource";
import { useUser } from "../../client/hooks/useUser";
import { Avatar } from "../../ui/Avatar";

interface UserAvatarProps {
  userId: string;
  size?: number;
  /** Set where no adjacent text gives the name. */
  isLabeled?: boolean;
}

export function UserAvatar({ userId, size, isLabeled = false }: UserAvatarProps) {
  const user = useUser(userId);
  const source = useImageSource(user?.avatarUrl);
  const name = user?.displayName ?? "";
  return (
    <Avatar
      id={userId}
      name={name}
      size={size}
      source={source}
      accessibilityLabel={isLabeled ? name : undefined}
    />
  );
}
