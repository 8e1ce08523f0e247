import { hasStatus } from "../../api/errors";
import type { Schemas } from "../../api/types";
import type { Client } from "../createClient";
import { SIGN_INS_KEY } from "../queryKeys";
import { writeQueryData } from "./writeQueryData";

/** Signs out another phone. A sign-in that has already ended counts as a success. */
export async function revokeSignIn({ api, queryClient }: Client, signInId: string): Promise<void> {
  try {
    await api.delete("/me/sign-ins/{signInId}", { path: { signInId } });
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
  }
  await writeQueryData<Schemas["ActiveSignIn"][]>(queryClient, SIGN_INS_KEY, (signIns) =>
    signIns?.filter(({ id }) => id !== signInId),
  );
}
