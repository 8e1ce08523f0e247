import { useMutation } from "@tanstack/react-query";

import { useClient } from "../../client/hooks/useClient";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showError } from "../../ui/overlays/showError";
import { useSignOut } from "../auth/useSignOut";
import { formatDeletionWarning } from "./deletionWarning";

export function useDeleteUser() {
  const { api, sessions } = useClient();
  const { eraseLocalData } = useSignOut();
  const deletion = useMutation({
    async mutationFn() {
      await api.delete("/me");
      await eraseLocalData();
    },
    onError: showError,
  });

  async function deleteUser() {
    const isConfirmed = await confirmAction({
      title: "Delete your account?",
      message: formatDeletionWarning(Object.values(sessions.store.getState().sessions)),
      confirmLabel: "Delete for good",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return { deleteUser, isDeleting: deletion.isPending };
}
