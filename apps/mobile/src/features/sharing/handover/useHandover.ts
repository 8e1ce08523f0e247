import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { ApiError } from "../../../api/errors";
import type { Schemas } from "../../../api/types";
import type { Client } from "../../../client/createClient";
import { useClient } from "../../../client/hooks/useClient";
import type { HandoverChoices } from "../../../client/mutations/departures";
import { showError } from "../../../ui/overlays/showError";

export type DeparturePreview = Schemas["DeparturePreview"];
export type SessionHandover = Schemas["SessionHandover"];

export type Departure =
  | { kind: "session"; sessionId: string }
  | { kind: "member"; accountId: string; userId: string }
  | { kind: "user" };

export function fetchDeparturePreview(
  { api }: Client,
  departure: Departure,
  successorId?: string,
): Promise<DeparturePreview> {
  const query = { successorId };
  switch (departure.kind) {
    case "session":
      return api.get("/sessions/{sessionId}/departure", { path: departure, query });
    case "member":
      return api.get("/accounts/{accountId}/members/{userId}/departure", {
        path: departure,
        query,
      });
    case "user":
      return api.get("/me/departure", { query });
  }
}

export function isPreviewOutdated(error: unknown): boolean {
  return error instanceof ApiError && error.code === "content_changed";
}

/**
 * The preview of `departure` and the user's choices. Events do not refetch the preview: the user
 * confirms the version that they saw, and the server rejects it if it is outdated.
 */
export function useHandover(
  departure: Departure,
  submit: (choices: HandoverChoices) => Promise<void>,
) {
  const client = useClient();
  const [successorId, setSuccessorId] = useState<string>();
  const [successorIdsBySession, setSuccessorIdsBySession] = useState<Record<string, string>>({});
  const [reassignTasks, setReassignTasks] = useState(true);

  const query = useQuery({
    queryKey: ["departure", departure, successorId],
    async queryFn() {
      const preview = await fetchDeparturePreview(client, departure, successorId);
      client.users.mergeUsers(preview.candidates);
      return preview;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const sessions = (query.data?.sessions ?? []).map((session) => ({
    ...session,
    successorId: session.successorId && (successorIdsBySession[session.id] ?? session.successorId),
  }));

  const confirmation = useMutation({
    mutationFn: () =>
      submit({
        successorId,
        sessions: sessions.flatMap(({ id, successorId: userId }) =>
          userId && id in successorIdsBySession ? [{ id, successorId: userId }] : [],
        ),
        reassignTasks,
        previewVersion: query.data?.version,
      }),
    onError(error) {
      if (isPreviewOutdated(error)) void query.refetch();
      else showError(error);
    },
  });

  function chooseSuccessor(userId: string | undefined) {
    setSuccessorId(userId);
    setSuccessorIdsBySession({});
  }

  function chooseSessionSuccessor(sessionId: string, userId: string) {
    setSuccessorIdsBySession((current) => ({ ...current, [sessionId]: userId }));
  }

  return {
    query,
    sessions,
    successorId,
    reassignTasks,
    confirmation,
    chooseSuccessor,
    chooseSessionSuccessor,
    setReassignTasks,
  };
}

export type Handover = ReturnType<typeof useHandover>;
