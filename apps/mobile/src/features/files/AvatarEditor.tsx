/** The user's avatar, with actions to change and remove it. */
export function AvatarEditor() {
  return null;
}
