import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";

import { getRunEnvironment } from "./environment";

const CODE_SUBJECT = /^Subject: (\d{6}) /m;

/** Returns the raw text of each mail that the server sent to `email`, oldest first. */
export async function readMails(email: string): Promise<string[]> {
  const { mailDirectory } = getRunEnvironment();
  // Django's file backend starts each file name with a timestamp.
  const fileNames = (await readdir(mailDirectory)).sort();
  const mails = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(mailDirectory, fileName), "utf8")),
  );
  return mails.filter((mail) => mail.split(/\r?\n/).includes(`To: ${email}`));
}

/** Waits for a sign-in mail to `email`, and returns the code in the newest one. */
export async function readSignInCode(email: string): Promise<string> {
  const readNewestCode = async () =>
    (await readMails(email)).flatMap((mail) => CODE_SUBJECT.exec(mail)?.[1] ?? []).at(-1) ?? "";
  await expect.poll(readNewestCode, `a sign-in mail to ${email}`).not.toBe("");
  return readNewestCode();
}
