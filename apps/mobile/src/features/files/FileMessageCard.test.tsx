import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { createTestServices } from "../../../test/createTestServices";
import { buildSession, SESSION_ID } from "../../../test/factories";
import { buildFile, buildPhoto } from "../../../test/fileFactories";
import { renderInScreen } from "../../../test/renderApp";
import { FileMessageCard } from "./FileMessageCard";

async function renderInDiscussion(file) {
  const app = await createTestClient({ sessions: [buildSession()] });
  const services = createTestServices();
  app.server.onGet(`/files/${file.id}/metadata`).reply(200, file);
  const card = <FileMessageCard sessionId={SESSION_ID} itemId={file.id} isInDiscussion />;
  await renderInScreen(card, { ...app, services });
  return services;
}

test("a discussion names a photo instead of previewing it again", async () => {
  const photo = buildPhoto();

  await renderInDiscussion(photo);

  expect(await screen.findByText(photo.name)).toBeOnTheScreen();
  expect(screen.queryByLabelText(`Photo ${photo.name}`)).toBeNull();
});

test("a document's name in a discussion opens the document", async () => {
  const file = buildFile();
  const { downloads } = await renderInDiscussion(file);

  fireEvent.press(await screen.findByText(file.name));

  await waitFor(() => expect(downloads.shareFile).toHaveBeenCalled());
});
