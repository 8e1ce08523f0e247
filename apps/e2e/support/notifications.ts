import { expect, type Locator, type Page } from "@playwright/test";

import type { Schemas, Session } from "../../mobile/src/api/types";
import { setPermission } from "./device";
import { test as baseTest } from "./fixtures";
import { launchApp } from "./phone";
import type { TestUser } from "./TestUser";

declare const threadworkFakes: { pushRecords: { presented: unknown[] } };

/** Socket.IO's packet type for an accepted handshake. */
const CONNECT_PACKET = "40";

interface NotificationFixtures {
  /** Ann's session, shared with Ben, whose feed is read. */
  team: {
    ann: TestUser;
    ben: TestUser;
    session: Session;
    grant: Schemas["Grant"];
    sendMention: (text: string) => Promise<Schemas["Message"]>;
  };
  /** Opens the app with push allowed, and waits until it receives events. */
  openConnectedApp: (user: TestUser, link?: string) => Promise<Page>;
}

export const test = baseTest.extend<NotificationFixtures>({
  async team({ createUser }, use) {
    const ann = await createUser("Ann");
    const ben = await createUser("Ben");
    await ben.joinAccount(ann);
    const session = await ann.createSession("Q3 Launch");
    const grant = await ann.shareSession(session, ben, "edit");
    await ben.api.post("/notifications/read", {});
    const sendMention = (text: string) =>
      ann.sendMessage(session, `<@${ben.id}> ${text}`, { mentions: [ben.id] });
    await use({ ann, ben, session, grant, sendMention });
  },

  async openConnectedApp({ createPhone }, use) {
    await use(async (user, link) => {
      const page = await createPhone(user);
      const frames: string[] = [];
      page.on("websocket", (socket) => {
        socket.on("framereceived", ({ payload }) => frames.push(String(payload)));
      });
      await launchApp(page, link);
      await expect.poll(() => frames.some((frame) => frame.startsWith(CONNECT_PACKET))).toBe(true);
      await setPermission(page, "push", "granted");
      return page;
    });
  },
});

export function getFeedTab(page: Page): Locator {
  return page.getByRole("tab", { name: /^Notifications/ });
}

export function countPushes(page: Page): Promise<number> {
  return page.evaluate(() => threadworkFakes.pushRecords.presented.length);
}
