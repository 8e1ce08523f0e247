import { useQuery } from "@tanstack/react-query";
import { useCalendars } from "expo-localization";

import { useClient } from "../../client/hooks/useClient";

/** Keeps the user's profile current, and tells the server the phone's time zone. */
export function useProfileSync() {
  const { api, me, setMe } = useClient();

  useQuery({
    queryKey: ["me"],
    async queryFn() {
      const cached = me.getState();
      const fetched = await api.get("/me");
      // An edit that finished during the request is newer than this response.
      if (me.getState() === cached) setMe(fetched);
      return fetched;
    },
    meta: { refetchOn: ["account:update", "user:update"] },
  });

  // Sent once per launch and change, so that two phones in different zones do not take turns.
  const timeZone = useCalendars()[0]?.timeZone;
  useQuery({
    queryKey: ["timeZone", timeZone],
    async queryFn() {
      if (timeZone) await api.patch("/me", { body: { timeZone } });
      return true;
    },
    gcTime: 0,
  });
}
