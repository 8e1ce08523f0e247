import { useMutation } from "@tanstack/react-query";

import { useClient } from "../../client/hooks/useClient";
import { deleteUser } from "../../client/mutations/profile";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showError } from "../../ui/overlays/showError";
import { useSignOut } from "../auth/useSignOut";
import { formatDeletionWarning } from "./deletionWarning";

export function useDeleteUser() {
  const client = useClient();
  const { eraseLocalData } = useSignOut();
  const deletion = useMutation({
    async mutationFn() {
      await deleteUser(client);
      await eraseLocalData();
    },
    onError: showError,
  });

  async function confirmDeleteUser() {
    const isConfirmed = await confirmAction({
      title: "Delete your account?",
      message: formatDeletionWarning(Object.values(client.sessions.store.getState().sessions)),
      confirmLabel: "Delete for good",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return { confirmDeleteUser, isDeleting: deletion.isPending };
}
