import fc from "fast-check";

import { buildReminder } from "../../../../test/buildReminder";
import { createMemoryPushGateway } from "../../../../test/createMemoryPushGateway";
import { createMemoryStorage } from "../../../../test/createMemoryStorage";
import { parseAppLink } from "../../links/appLink";
import { getReminderPushId, MAX_SCHEDULED_COUNT } from "./ledger";
import { createReminderScheduler } from "./scheduler";

jest.mock("expo-localization", () => ({}));

const MINUTE_MS = 60_000;
const START_TIME = Date.parse("2027-03-12T09:00:00Z");

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

function setMinute(minute) {
  jest.setSystemTime(START_TIME + minute * MINUTE_MS);
}

function buildReminderAt(minute, key = "first") {
  return buildReminder({ key, remindAt: new Date(START_TIME + minute * MINUTE_MS).toISOString() });
}

function createPhone() {
  const storage = createMemoryStorage();
  const push = createMemoryPushGateway();
  let scheduler = createReminderScheduler(storage);
  return {
    push,
    restartApp: () => void (scheduler = createReminderScheduler(storage)),
    refreshReminders(results) {
      const api = { get: async () => ({ results: await results }) };
      return scheduler.refreshReminders(push, api, "https://threadwork.test");
    },
    receiveNotification: (key) =>
      scheduler.presentReminder(push, key, { id: getReminderPushId(key) }),
    cancelReminders: (predicate) => scheduler.cancelReminders(push, predicate),
    invalidateAlarms: () => scheduler.invalidateAlarms(),
    clearReminders: () => scheduler.clearReminders(push),
  };
}

describe("in any order of triggers, edits, deliveries and restarts", () => {
  const KEYS = ["first", "second", "third"];
  const key = fc.constantFrom(...KEYS);
  const step = fc.record({
    action: fc.constantFrom(
      ...["advance", "fire", "refresh", "deliver", "edit", "cancel", "restart", "clearTray"],
    ),
    key,
    minutes: fc.integer({ min: 1, max: 6 }),
    // Whether due pushes fire between the scheduler's read of the OS and its cancellation.
    firesDuringCancel: fc.boolean(),
  });
  const steps = fc.array(step, { maxLength: 40, size: "max" });

  async function runSteps(stepList) {
    let minute = 0;
    setMinute(minute);
    const phone = createPhone();
    const { push } = phone;
    const { cancelPush } = push;
    const minutesByKey = { first: 3, second: 6, third: 12 };
    const listUpcoming = () =>
      KEYS.filter((name) => minutesByKey[name] > minute).map((name) =>
        buildReminderAt(minutesByKey[name], name),
      );
    const actions = {
      advance: ({ minutes }) => setMinute((minute += minutes)),
      fire: push.fireDuePushes,
      refresh: () => phone.refreshReminders(listUpcoming()),
      // The socket and the poll deliver at once. The server's clock can be a minute ahead.
      deliver: ({ key: name }) =>
        minutesByKey[name] <= minute + 1 &&
        Promise.all([phone.receiveNotification(name), phone.receiveNotification(name)]),
      edit: ({ key: name, minutes }) => (minutesByKey[name] = minute + minutes),
      cancel: ({ key: name }) => phone.cancelReminders((reminder) => reminder.key === name),
      restart: phone.restartApp,
      clearTray: push.dismissAll,
    };
    for (const current of stepList) {
      push.cancelPush = (id) => {
        if (current.firesDuringCancel) push.fireDuePushes();
        return cancelPush(id);
      };
      await actions[current.action](current);
    }
    return { phone, push, listUpcoming };
  }

  test("each reminder is shown exactly once", async () => {
    const property = fc.asyncProperty(steps, async (stepList) => {
      const { phone, push } = await runSteps(stepList);
      setMinute(1000);
      for (const name of KEYS) await phone.receiveNotification(name);
      push.fireDuePushes();

      expect([...push.shownIds].sort()).toEqual(KEYS.map(getReminderPushId));
    });
    await fc.assert(property, { seed: 20270110, numRuns: 500 });
  });

  test("a refresh leaves the OS with the upcoming reminders that were not shown", async () => {
    const property = fc.asyncProperty(steps, async (stepList) => {
      const { phone, push, listUpcoming } = await runSteps(stepList);
      push.fireDuePushes();
      await phone.refreshReminders(listUpcoming());

      const scheduled = [...push.scheduled].map(([id, { date }]) => [id, date.toISOString()]);
      const expected = listUpcoming()
        .map((reminder) => [getReminderPushId(reminder.key), reminder.remindAt])
        .filter(([id]) => !push.shownIds.includes(id));
      expect(scheduled.sort()).toEqual(expected.sort());
    });
    await fc.assert(property, { seed: 20270110, numRuns: 300 });
  });
});

test("only the earliest reminders are scheduled when they exceed the limit", async () => {
  const { push, refreshReminders } = createPhone();
  const reminders = Array.from({ length: 100 }, (_, index) => buildReminderAt(index + 5, index));

  await refreshReminders(reminders);

  const expected = reminders.slice(0, MAX_SCHEDULED_COUNT).map(({ key }) => getReminderPushId(key));
  expect([...push.scheduled.keys()]).toEqual(expected);
});

test("a push links to its occurrence", async () => {
  const { push, refreshReminders } = createPhone();
  const reminder = buildReminder({ refKind: "event", occurrenceDate: "2027-03-15" });

  await refreshReminders([reminder]);

  const [{ url }] = push.scheduled.values();
  const expected = { kind: "event", id: reminder.refId, occurrenceDate: "2027-03-15" };
  expect(parseAppLink(url).destination.item).toEqual(expected);
});

test("a reminder that the OS rejected arrives from the server", async () => {
  const { push, refreshReminders, receiveNotification } = createPhone();
  push.schedulePush = () => Promise.reject(new Error("Failed to schedule"));
  await refreshReminders([buildReminderAt(5)]);
  setMinute(6);

  await receiveNotification("first");

  expect(push.shownIds).toHaveLength(1);
});

test("a reminder that the OS lost is scheduled again", async () => {
  const { push, refreshReminders } = createPhone();
  await refreshReminders([buildReminderAt(5)]);
  push.scheduled.clear();

  await refreshReminders([buildReminderAt(5)]);

  expect(push.scheduled.size).toBe(1);
});

test("a scheduled push without a record is cancelled", async () => {
  const { push, refreshReminders } = createPhone();
  await push.schedulePush({ id: getReminderPushId("unknown") }, new Date(START_TIME + MINUTE_MS));

  await refreshReminders([]);

  expect(push.scheduled.size).toBe(0);
});

test("invalidated alarms are set again by the next refresh", async () => {
  const { push, refreshReminders, invalidateAlarms } = createPhone();
  await refreshReminders([buildReminderAt(5)]);
  jest.spyOn(push, "schedulePush");

  await invalidateAlarms();
  await refreshReminders([buildReminderAt(5)]);

  expect(push.schedulePush).toHaveBeenCalledTimes(1);
});

test("alarms are set again only by the first refresh after a launch", async () => {
  const { push, refreshReminders, restartApp } = createPhone();
  await refreshReminders([buildReminderAt(5)]);
  restartApp();
  jest.spyOn(push, "schedulePush");

  await refreshReminders([buildReminderAt(5)]);
  await refreshReminders([buildReminderAt(5)]);

  expect(push.schedulePush).toHaveBeenCalledTimes(1);
});

test("a late alarm is kept until the server's notification can replace it", async () => {
  const { push, refreshReminders } = createPhone();
  await refreshReminders([buildReminderAt(5)]);
  setMinute(5.5);

  await refreshReminders([]);

  expect(push.scheduled.size).toBe(1);
});

test("a revoked permission cancels the reminders", async () => {
  const { push, refreshReminders } = createPhone();
  await refreshReminders([buildReminderAt(5)]);
  push.getPermission = async () => "denied";

  await refreshReminders([buildReminderAt(5)]);

  expect(push.scheduled.size).toBe(0);
});

test.each([
  ["a cancellation", (phone) => phone.cancelReminders(() => true)],
  ["sign-out", (phone) => phone.clearReminders()],
  ["a newer response", (phone) => phone.refreshReminders([])],
])("a response that predates %s schedules nothing", async (_name, applyChange) => {
  const phone = createPhone();
  let resolveResponse;
  const refresh = phone.refreshReminders(new Promise((resolve) => (resolveResponse = resolve)));
  await applyChange(phone);

  resolveResponse([buildReminderAt(5)]);
  await refresh;

  expect(phone.push.scheduled.size).toBe(0);
});
