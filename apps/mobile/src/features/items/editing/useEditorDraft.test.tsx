import { render } from "@testing-library/react-native";

import { createTestClient } from "../../../../test/createTestClient";
import { SESSION_ID } from "../../../../test/factories";
import { listDraftTexts } from "../../../client/drafts";
import { ClientProvider } from "../../../client/hooks/useClient";
import { ErrorBoundary } from "../../../ui/ErrorBoundary";
import { useEditorDraft } from "./useEditorDraft";

function Editor() {
  useEditorDraft(SESSION_ID, "task", "My text");
  return null;
}

function Content({ shouldThrow }) {
  if (shouldThrow) throw new Error("render failed");
  return null;
}

function App({ client, errorSource, isEditorOpen = true }) {
  return (
    <ClientProvider client={client}>
      <ErrorBoundary>
        <ErrorBoundary>
          {isEditorOpen && <Editor />}
          <Content shouldThrow={errorSource === "its screen"} />
        </ErrorBoundary>
        <ErrorBoundary>
          <Content shouldThrow={errorSource === "another screen"} />
        </ErrorBoundary>
        <Content shouldThrow={errorSource === "the root"} />
      </ErrorBoundary>
    </ClientProvider>
  );
}

function listUnsentBodies(client) {
  return listDraftTexts(client.drafts.store.getState()).map(({ body }) => body);
}

beforeEach(() => jest.spyOn(console, "error").mockImplementation());

test.each(["its screen", "the root"])(
  "an editor's text becomes unsent work after a render error in %s",
  async (errorSource) => {
    const { client } = await createTestClient();
    const { rerender } = render(<App client={client} />);

    rerender(<App client={client} errorSource={errorSource} />);

    expect(listUnsentBodies(client)).toEqual(["My text"]);
  },
);

test("closing an editor after a render error in another screen leaves no unsent work", async () => {
  const { client } = await createTestClient();
  const { rerender } = render(<App client={client} />);
  rerender(<App client={client} errorSource="another screen" />);

  rerender(<App client={client} errorSource="another screen" isEditorOpen={false} />);

  expect(listUnsentBodies(client)).toEqual([]);
});
