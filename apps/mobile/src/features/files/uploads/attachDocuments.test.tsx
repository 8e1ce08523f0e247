import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../../test/createTestClient";
import { buildLocalFile, createTestServices } from "../../../../test/createTestServices";
import { SESSION_ID } from "../../../../test/factories";
import { renderInScreen } from "../../../../test/renderApp";
import { AttachButton } from "../AttachButton";

const PLAN = buildLocalFile({ uri: "file:///plan", name: "Plan.png", mime: "image/png" });
const REPORT = buildLocalFile({ uri: "file:///report", name: "Q3.pdf", mime: "application/pdf" });
const COMPRESSED_URI = "file:///compressed";
const COMPRESSED_SIZE = { width: 2048, height: 1365 };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

/** Returns a function that lists the URIs of the enqueued files. */
async function attachDocuments(files, originalSize = { width: 6000, height: 4000 }) {
  const services = createTestServices();
  services.media.pickDocuments.mockResolvedValue(files);
  services.media.prepareImage.mockImplementation(async ({ name, mime }) => ({
    ...buildLocalFile({ uri: COMPRESSED_URI, name, mime }),
    ...COMPRESSED_SIZE,
    originalSize,
  }));
  const { client } = await createTestClient();
  const enqueueFile = jest.spyOn(client.uploads, "enqueueFile").mockResolvedValue(undefined);
  await renderInScreen(<AttachButton sessionId={SESSION_ID} />, { client, services });
  await pressButton("Attach");
  await pressButton("File");
  return () => enqueueFile.mock.calls.map(([, file]) => file.uri);
}

test("the compression of a large picture is stated", async () => {
  await attachDocuments([PLAN]);

  expect(
    await screen.findByText(
      "“Plan.png” will be compressed from 6000 × 4000 to 2048 × 1365 pixels.",
    ),
  ).toBeOnTheScreen();
});

test.each([
  [/^Send compressed/, COMPRESSED_URI],
  [/^Send original/, PLAN.uri],
])("%s uploads %s beside the other files", async (label, expectedUri) => {
  const listEnqueuedUris = await attachDocuments([PLAN, REPORT]);

  await pressButton(label);

  await waitFor(() => expect(listEnqueuedUris()).toEqual([expectedUri, REPORT.uri]));
});

test("an original over the size limit is not offered", async () => {
  await attachDocuments([{ ...PLAN, sizeBytes: 60 * 2 ** 20 }]);

  expect(await screen.findByRole("button", { name: /^Send original/ })).toBeDisabled();
});

test("a picture that keeps its size is uploaded without a question", async () => {
  const listEnqueuedUris = await attachDocuments([PLAN], COMPRESSED_SIZE);

  await waitFor(() => expect(listEnqueuedUris()).toEqual([COMPRESSED_URI]));
});
