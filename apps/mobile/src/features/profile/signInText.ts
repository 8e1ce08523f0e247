import { differenceInHours } from "date-fns/differenceInHours";

import { formatShortDate } from "../../lib/dateFormat";
import { pluralize } from "../../lib/text";
import type { SignIn } from "./useSignIns";

export function getDeviceName({ deviceName }: SignIn): string {
  return deviceName ?? "Unnamed phone";
}

export function describeSignInDate({ createdAt }: SignIn, now: Date): string {
  return `Signed in ${formatShortDate(createdAt, now)}`;
}

/** The server records a use at most once an hour, so the text has no minutes. */
export function describeLastUse({ lastUsedAt }: SignIn, now: Date): string {
  const ageHours = differenceInHours(now, lastUsedAt);
  if (ageHours < 1) return "Used in the last hour";
  if (ageHours < 24) return `Last used ${pluralize(ageHours, "hour")} ago`;
  return `Last used ${formatShortDate(lastUsedAt, now)}`;
}
