import type { Schemas, Section } from "../../api/types";
import type { Client } from "../createClient";
import { mergeItemResponse } from "./mergeItemResponse";

export function createSection(
  client: Client,
  sessionId: string,
  body: Pick<Section, "id" | "name">,
): Promise<Section> {
  const request = client.api.post("/sessions/{sessionId}/sections", { path: { sessionId }, body });
  return mergeItemResponse(client, "section", request);
}

export function renameSection(
  client: Client,
  sectionId: string,
  body: Pick<Schemas["PatchedSectionUpdateRequest"], "name" | "previous">,
): Promise<Section> {
  const options = { path: { sectionId }, body };
  return mergeItemResponse(client, "section", client.api.patch("/sections/{sectionId}", options));
}

/** Resolves once the cache has the new `order` of every section of the session. */
export async function moveSection(
  { api, sync }: Client,
  { id, sessionId }: Pick<Section, "id" | "sessionId">,
  order: number,
): Promise<void> {
  await api.patch("/sections/{sectionId}", { path: { sectionId: id }, body: { order } });
  await sync.syncSession(sessionId);
}

export async function deleteSection({ api, content }: Client, sectionId: string): Promise<void> {
  content.removeItem(await api.delete("/sections/{sectionId}", { path: { sectionId } }));
}
