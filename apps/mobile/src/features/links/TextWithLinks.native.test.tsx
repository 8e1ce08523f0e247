import { fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { renderInScreen } from "../../../test/renderApp";
import { TextField } from "../../ui/TextField";
import { renderLinkPreview } from "./TextWithLinks";

const NOTES = "Prices are *at* example.com/pricing";

async function renderNotes(props = {}) {
  const field = (
    <TextField label="Notes" value={NOTES} renderPreview={renderLinkPreview} {...props} />
  );
  return renderInScreen(field, await createTestClient());
}

test.each([
  ["an editor", false],
  ["a reader", true],
])("%s can open a link in a field", async (_name, readOnly) => {
  const { services } = await renderNotes({ readOnly });

  fireEvent.press(screen.getByRole("link", { name: "example.com/pricing" }));

  expect(services.links.openUrl).toHaveBeenCalledWith("https://example.com/pricing");
});

test.each([
  ["the text", () => screen.getByText(NOTES)],
  ["Edit", () => screen.getByRole("button", { name: "Edit notes" })],
])("pressing %s shows the input", async (_name, getTarget) => {
  await renderNotes();

  fireEvent.press(getTarget());

  expect(screen.getByLabelText("Notes")).toHaveDisplayValue(NOTES);
});

test("a reader cannot start editing", async () => {
  await renderNotes({ readOnly: true });

  fireEvent.press(screen.getByText(NOTES));

  expect(screen.queryByLabelText(/notes/i)).toBeNull();
});

test("text without a link stays an input", async () => {
  await renderNotes({ value: "See notes.md" });

  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("See notes.md");
});
