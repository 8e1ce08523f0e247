import type { Schemas, Session } from "../../api/types";

export type Level = Session["level"];
export type GrantLevel = Schemas["Grant"]["level"];

export const LEVELS: Record<Level, { label: string; description: string }> = {
  read: { label: "Read", description: "Can view everything" },
  comment: { label: "Comment", description: "Can chat and tick checklists" },
  edit: { label: "Edit", description: "Can change tasks and files" },
  owner: { label: "Owner", description: "Can share, archive and delete" },
};

export const GRANT_LEVELS: GrantLevel[] = ["read", "comment", "edit"];

/** The levels higher than `current`, which is undefined without access. */
export function listHigherLevels(current: Level | undefined): GrantLevel[] {
  if (current === undefined) return GRANT_LEVELS;
  return current === "owner" ? [] : GRANT_LEVELS.slice(GRANT_LEVELS.indexOf(current) + 1);
}
