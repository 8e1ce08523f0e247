const IOS_PENDING_LIMIT = 64;

/** Models the OS. `shownIds` has an element for each time that a push alerted the user. */
export function createMemoryPushGateway() {
  const scheduled = new Map();
  const tray = new Set();
  const shownIds = [];

  function showPush(id) {
    scheduled.delete(id);
    tray.add(id);
    shownIds.push(id);
  }

  return {
    scheduled,
    tray,
    shownIds,
    fireDuePushes() {
      for (const [id, { date }] of scheduled) if (date.getTime() <= Date.now()) showPush(id);
    },
    getPermission: async () => "granted",
    async presentPush({ id }) {
      tray.add(id);
      shownIds.push(id);
    },
    async schedulePush(push, date) {
      if (date.getTime() <= Date.now()) throw new Error(`date=${date} is in the past`);
      if (scheduled.size < IOS_PENDING_LIMIT) scheduled.set(push.id, { ...push, date });
    },
    listScheduledIds: async () => [...scheduled.keys()],
    cancelPush: async (id) => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    listPresentedIds: async () => [...tray],
    dismissAll: async () => tray.clear(),
  };
}
