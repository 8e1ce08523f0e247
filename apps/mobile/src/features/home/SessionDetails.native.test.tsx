import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildPage, buildSession } from "../../../test/factories";
import { renderInScreen } from "../../../test/renderApp";
import { SessionDetails } from "./SessionDetails";

const LABELS = ["Design", "Legal", "Sales"].map((name) => ({ id: name, name, color: "#2563eb" }));

test.each([
  [390, ["Design", "+2"]],
  [320, []],
])("at width %d, another account's name replaces one label", async (width, expectedTexts) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
  const context = await createTestClient();
  context.server.onGet("/accounts").reply(200, buildPage([]));
  const session = buildSession({ accountId: "outside-account", labels: LABELS });

  await renderInScreen(<SessionDetails session={session} />, context);
  await screen.findByText("Guest access");

  const labelElements = screen.queryAllByText(/^(Design|Legal|Sales|\+\d)$/);
  expect(labelElements.map(({ props }) => props.children)).toEqual(expectedTexts);
});
