import type { CalendarEvent } from "../../api/types";
import { findLinks } from "../../lib/findLinks";

/** The hosts of common call services, and the usual names of self-hosted ones. */
const CALL_HOST =
  /(?:^|\.)(?:zoom\.us|zoomgov\.com|webex\.com|whereby\.com|gotomeeting\.com|chime\.aws|8x8\.vc|daily\.co)$|^(?:meet|call|jitsi|teams|facetime)\./;

function getHost(url: string): string {
  return /^https?:\/\/(?:[^/?#]*@)?([^/?#:]+)/i.exec(url)?.[1]?.toLowerCase() ?? "";
}

/** The first link to a video call in the event's location or, failing that, in its notes. */
export function findCallUrl({ location, notes }: Pick<CalendarEvent, "location" | "notes">) {
  return findLinks(`${location}\n${notes}`).find(({ url }) => CALL_HOST.test(getHost(url)))?.url;
}

/** `location` with each web link shortened to its host. */
export function formatShortLocation(location: string): string {
  return findLinks(location).reduceRight(
    (text, { startIndex, endIndex, url }) =>
      getHost(url) ? text.slice(0, startIndex) + getHost(url) + text.slice(endIndex) : text,
    location,
  );
}
