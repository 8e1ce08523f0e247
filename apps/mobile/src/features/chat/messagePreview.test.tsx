import { buildMessage, OTHER_USER_ID } from "../../../test/factories";
import { formatPreview, summarizeMessage } from "./messagePreview";

test.each([
  [{ body: `**Ready**\nfor <@${OTHER_USER_ID}>` }, "Ben: Ready for @*Gaël*"],
  [{ kind: "system", body: "put this session on hold" }, "Ben put this session on hold"],
  [{ kind: "task_card", refId: "id", body: "Lock pricing" }, "Ben created a task: Lock pricing"],
  [{ kind: "event_card", refId: null, body: "" }, "Ben scheduled an event"],
  [{ kind: "file", refId: "id", body: "IMG_1.JPG" }, "Ben shared a photo"],
  [{ kind: "file", refId: "id", body: "Brief.pdf" }, "Ben shared Brief.pdf"],
  [{ kind: "poll_card", refId: "id", body: "Lunch?" }, "Ben sent a message"],
  [{ deleted: true, body: "" }, "This message was deleted"],
])("the preview of %j is %j", (fields, expected) => {
  expect(formatPreview(buildMessage(fields), "Ben", () => "*Gaël*")).toBe(expected);
});

test.each([
  [{ kind: "task_card", refId: "id", body: "Lock pricing" }, "Lock pricing"],
  [{ kind: "checklist_card", refId: null, body: "" }, "This checklist was deleted"],
  [{ kind: "poll_card", refId: "id", body: "Lunch?" }, "Update the app to see this message"],
])("the quote of %j is %j", (fields, expected) => {
  expect(summarizeMessage(buildMessage(fields), () => undefined)).toBe(expected);
});
