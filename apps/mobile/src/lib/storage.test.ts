import { createMemoryStorage } from "../../test/createMemoryStorage";
import { createStorageArea } from "./storage";

const FORMAT = {
  key: "notes",
  version: 2,
  defaultValue: [],
  migrations: { 1: (texts) => texts.map((text) => ({ text })) },
};
const IRREPLACEABLE_FORMAT = { ...FORMAT, isIrreplaceable: true };
const NEWER_JSON = '{"version":3,"value":{"texts":["Call Ben"]}}';
const UNREADABLE_CASES = [
  ["a newer version", NEWER_JSON],
  ["truncated JSON", '{"version":2,"value":[{"text":"Call B'],
  ["a value that fails its migration", '{"version":1,"value":"Call Ben"}'],
];

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));

function createArea(storedJson) {
  const storage = createMemoryStorage();
  if (storedJson) storage.values.set("user:notes", storedJson);
  return { storage, area: createStorageArea(storage, "user:") };
}

test("a written value is read back", async () => {
  const { area } = createArea();

  await area.writeValue(FORMAT, [{ text: "Call Ben" }]);

  expect(await area.readValue(FORMAT)).toEqual([{ text: "Call Ben" }]);
});

test.each(['{"version":1,"value":["Call Ben"]}', '{"state":["Call Ben"],"version":1}'])(
  "the older value %s is migrated",
  async (json) => {
    const { area } = createArea(json);

    expect(await area.readValue(FORMAT)).toEqual([{ text: "Call Ben" }]);
  },
);

test.each(UNREADABLE_CASES)("%s is read as the default value", async (_, json) => {
  const { area } = createArea(json);

  expect(await area.readValue(FORMAT)).toEqual([]);
});

test("an unreadable value that can be replaced is removed", async () => {
  const { area, storage } = createArea(NEWER_JSON);

  await area.readValue(FORMAT);

  expect(storage.values.size).toBe(0);
});

test.each(UNREADABLE_CASES)("%s outlives the next write if irreplaceable", async (_, json) => {
  const { area, storage } = createArea(json);
  await area.readValue(IRREPLACEABLE_FORMAT);

  await area.writeValue(IRREPLACEABLE_FORMAT, [{ text: "New" }]);

  expect([...storage.values.values()]).toEqual([json, '{"version":2,"value":[{"text":"New"}]}']);
});

test.each(["getItem", "setItem"])(
  "an irreplaceable value is not overwritten after %s failed during its read",
  async (methodName) => {
    const { area, storage } = createArea(NEWER_JSON);
    jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error("disk error"));
    await area.readValue(IRREPLACEABLE_FORMAT);

    await area.writeValue(IRREPLACEABLE_FORMAT, []);

    expect(storage.values.get("user:notes")).toBe(NEWER_JSON);
  },
);

test("removeAllKeys removes backups and leaves other prefixes", async () => {
  const { area, storage } = createArea(NEWER_JSON);
  storage.values.set("otherUser:notes", NEWER_JSON);
  await area.readValue(IRREPLACEABLE_FORMAT);

  await area.removeAllKeys();

  expect([...storage.values.keys()]).toEqual(["otherUser:notes"]);
});
