import { render, screen } from "@testing-library/react-native";

import { buildSession } from "../../../test/factories";
import { SessionTags } from "./SessionTags";

test("an archived session says Archived in place of its status", () => {
  render(<SessionTags session={buildSession({ status: "active", archived: true })} />);

  expect(screen.getByText("Archived")).toBeOnTheScreen();
  expect(screen.queryByText("Active")).toBeNull();
});
