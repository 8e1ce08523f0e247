import type { Schemas } from "../../mobile/src/api/types";
import type { Fixtures } from "./fixtures";
import { getSessionLink } from "./phone";

/** Ann Lee owns "Q3 Launch". Ben Okafor is in her account, and has `level` in that session. */
export async function createSharedSession(
  createUser: Fixtures["createUser"],
  level: Schemas["Grant"]["level"] = "edit",
) {
  const ann = await createUser("Ann Lee");
  const ben = await createUser("Ben Okafor");
  const session = await ann.createSessionWith(ben, "Q3 Launch", level);
  return { ann, ben, session, link: getSessionLink(session) };
}
