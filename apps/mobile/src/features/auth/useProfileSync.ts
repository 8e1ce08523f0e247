import { useQuery } from "@tanstack/react-query";
import { useCalendars } from "expo-localization";

import { useClient } from "../../client/hooks/useClient";
import { updateTimeZone } from "../../client/mutations/profile";
import { ME_KEY } from "../../client/queryKeys";

/** Keeps the user's profile current, and sends the device's time zone to the server. */
export function useProfileSync() {
  const client = useClient();
  const { api, me, setMe } = client;

  useQuery({
    queryKey: ME_KEY,
    async queryFn() {
      const cached = me.getState();
      const fetched = await api.get("/me");
      // An edit that finished during the request is newer than this response.
      if (me.getState() === cached) setMe(fetched);
      return fetched;
    },
    meta: { refetchOn: ["account:update", "user:update"] },
  });

  // Sent only at launch and when `timeZone` changes. If it were sent whenever `me` differs,
  // two devices in different zones would overwrite each other's value in a loop.
  const timeZone = useCalendars()[0]?.timeZone;
  useQuery({
    queryKey: ["timeZone", timeZone],
    async queryFn() {
      if (timeZone) await updateTimeZone(client, timeZone);
      return true;
    },
    gcTime: 0,
  });
}
