/** Colors that users pick for tasks and labels. Drawn as stripes and dots, never as text. */
export const ITEM_COLORS = [
  { name: "Blue", value: "#1264a3" },
  { name: "Teal", value: "#0f766e" },
  { name: "Amber", value: "#d97706" },
  { name: "Red", value: "#dc2626" },
  { name: "Purple", value: "#7c3aed" },
  { name: "Gray", value: "#6b7280" },
] as const;

export const DEFAULT_ITEM_COLOR = ITEM_COLORS[0].value;

/** Backgrounds for white initials, with hues that are distinguishable at 22 pt. */
export const AVATAR_COLORS = [
  "#1264a3",
  "#0f766e",
  "#b45309",
  "#6d28d9",
  "#be185d",
  "#475569",
  "#4d7c0f",
] as const;

export function getAvatarColor(id: string): string {
  let hash = 0;
  for (const character of id) hash = (hash * 31 + character.charCodeAt(0)) % 65521;
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}
