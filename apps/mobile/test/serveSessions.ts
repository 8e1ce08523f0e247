import { getDigest, getFeedDigest, groupFingerprints } from "../src/client/fingerprints";
import { buildPage } from "./factories";

/** Makes the mock `server` answer `/sessions` and `/sync` as a server with `sessions` does. */
export function serveSessions(server, sessions, { users = [], versions = {}, feedPage } = {}) {
  server.onGet("/sessions").reply(({ params }) => {
    const results = sessions.filter(({ id }) => params?.ids?.split(",").includes(id) ?? true);
    return [200, buildPage(results, { users })];
  });
  server.onGet("/sync").reply(({ params }) => {
    const digests = params.digests.split(",").map(Number);
    const buckets = groupFingerprints(sessions, digests.length)
      .map((fingerprints, index) => ({ index, fingerprints }))
      .filter(({ index, fingerprints }) => getDigest(fingerprints) !== digests[index]);
    return [200, { buckets, versions, feedDigest: feedPage && getFeedDigest(feedPage) }];
  });
}
