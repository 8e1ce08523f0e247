// The server's search index removes the same marks, and is tested on the same cases.
import cases from "../../../api/threadwork/chat/tests/plain_text_cases.json";
import { toPlainText } from "./plainText";

test.each(cases)("%j reads as %j", (body, expected) => {
  expect(toPlainText(body, () => undefined)).toBe(expected);
});
