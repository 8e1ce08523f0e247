import { randomUUID } from "node:crypto";

import type { components } from "../../mobile/src/api/generated/schema";
import type { ApiClient } from "./ApiClient";

type Schemas = components["schemas"];
type Me = Schemas["Me"];
type Session = Schemas["Session"];
type Task = Schemas["Task"];

export function createUniqueEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

/** A signed-in user who acts through the API, to arrange a test or to simulate a second user. */
export class TestUser {
  private constructor(
    readonly api: ApiClient,
    readonly token: string,
    public me: Me,
  ) {}

  /** Signs in through the dev route, which creates the user when `email` is new. */
  static async signIn(api: ApiClient, email: string): Promise<TestUser> {
    const { token, user } = await api.post<{ token: string; user: Me }>("/dev/signin", { email });
    return new TestUser(api.withToken(token), token, user);
  }

  get id(): string {
    return this.me.id;
  }

  async updateProfile(fields: Partial<Me>): Promise<void> {
    this.me = await this.api.patch<Me>("/me", fields);
  }

  /** Joins the current account of `admin` with its invite code. */
  async joinAccount(admin: TestUser): Promise<void> {
    const { results } = await admin.api.get<{ results: Schemas["Account"][] }>("/accounts");
    const account = results.find(({ id }) => id === admin.me.accountId);
    await this.api.post("/accounts/join", { inviteCode: account?.inviteCode });
    this.me = await this.api.get<Me>("/me");
  }

  /** Creates a Full Session, unless `fields.type` is "chat". */
  createSession(name: string, fields: Partial<Session> = {}): Promise<Session> {
    return this.api.post("/sessions", { name, type: "full", ...fields });
  }

  openDirectSession(peer: TestUser): Promise<Session> {
    return this.api.post("/direct-sessions", { userId: peer.id });
  }

  async findSession(name: string): Promise<Session> {
    const { results } = await this.api.get<{ results: Session[] }>("/sessions");
    const session = results.find((candidate) => candidate.name === name);
    if (!session) throw new Error(`${this.me.displayName} has no session named "${name}"`);
    return session;
  }

  /** Grants `level` to `member`, who must have joined the session's account. */
  shareSession(
    session: Session,
    member: TestUser,
    level: Schemas["Grant"]["level"],
  ): Promise<Schemas["Grant"]> {
    const grant = { targetType: "user", targetId: member.id, level };
    return this.api.post(`/sessions/${session.id}/grants`, grant);
  }

  /** Adds `member` to this user's account, and creates a session in which they have `level`. */
  async createSessionWith(
    member: TestUser,
    name: string,
    level: Schemas["Grant"]["level"],
    fields: Partial<Session> = {},
  ): Promise<Session> {
    await member.joinAccount(this);
    const session = await this.createSession(name, fields);
    await this.shareSession(session, member, level);
    return session;
  }

  sendMessage(session: Session, body: string, fields: object = {}): Promise<Schemas["Message"]> {
    return this.api.post(`/sessions/${session.id}/messages`, { body, ...fields });
  }

  createTask(session: Session, title: string, fields: Partial<Task> = {}): Promise<Task> {
    return this.api.post(`/sessions/${session.id}/tasks`, { title, ...fields });
  }
}
