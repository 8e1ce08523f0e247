import { act, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { SESSION_ID } from "../../../test/factories";
import { buildFile } from "../../../test/fileFactories";
import { renderInScreen } from "../../../test/renderApp";
import { FilesView } from "./FilesView";

const PARTIAL_NOTICE = "Some files may not be saved on your phone.";

async function renderOffline(listKey) {
  const { client, storage } = await createTestClient();
  const files = [buildFile({ name: "Contract.pdf" })];
  await client.content.loadItems(SESSION_ID, async () => ({ files }), listKey);
  client.dispose();
  const restarted = await createTestClient({ storage, isOffline: true });
  await renderInScreen(<FilesView sessionId={SESSION_ID} isActive />, restarted);
  await act(() => jest.advanceTimersByTimeAsync(5_000));
}

test("files that only a search cached are marked as a partial list", async () => {
  await renderOffline(undefined);

  expect(screen.getByText(PARTIAL_NOTICE)).toBeOnTheScreen();
});

test("a fully loaded list of files has no notice", async () => {
  await renderOffline(["files"]);

  expect(screen.getByText("Contract.pdf")).toBeOnTheScreen();
  expect(screen.queryByText(PARTIAL_NOTICE)).toBeNull();
});
