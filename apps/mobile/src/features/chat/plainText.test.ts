import { buildMessage, OTHER_USER_ID } from "../../../test/factories";
import { formatPreview } from "./plainText";

test.each([
  [{ body: `**Ready**\nfor <@${OTHER_USER_ID}>` }, "Ben: Ready for @*Gaël*"],
  [{ kind: "system", body: "put this session on hold" }, "Ben put this session on hold"],
  [{ kind: "task_card", refId: "id", body: "Lock pricing" }, "Ben created a task: Lock pricing"],
  [{ kind: "event_card", refId: null, body: "" }, "Ben scheduled an event"],
  [{ kind: "file", refId: "id", body: "IMG_1.JPG" }, "Ben shared a photo"],
  [{ kind: "file", refId: "id", body: "Brief.pdf" }, "Ben shared Brief.pdf"],
  [{ deleted: true, body: "" }, "This message was deleted"],
])("the preview of %j is %j", (fields, expected) => {
  expect(formatPreview(buildMessage(fields), "Ben", () => "*Gaël*")).toBe(expected);
});
