import { useMutation } from "@tanstack/react-query";

import type { Client } from "../../client/createClient";
import { useClient } from "../../client/hooks/useClient";
import { createCalendarFeed, deleteCalendarFeed } from "../../client/mutations/calendarFeed";
import { CALENDAR_FEED_KEY } from "../../client/queryKeys";
import { useServices } from "../../platform/services";
import { copyToClipboard } from "../../ui/copyToClipboard";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";

export function useCalendarFeedActions() {
  const client = useClient();
  const { links } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (write: (client: Client) => Promise<void>) => write(client),
    onError(error) {
      showError(error);
      // The request may have arrived without its response.
      void client.queryClient.invalidateQueries({ queryKey: CALENDAR_FEED_KEY });
    },
  });

  async function confirmReplaceLink() {
    const isConfirmed = await confirmAction({
      title: "Replace your link?",
      message: "Calendars that use the current link stop updating until you give them the new one.",
      confirmLabel: "Replace link",
    });
    if (!isConfirmed) return;
    mutate(createCalendarFeed, { onSuccess: () => showToast({ message: "Link replaced" }) });
  }

  async function confirmTurnOff() {
    const isConfirmed = await confirmAction({
      title: "Turn off your calendar feed?",
      message:
        "The link stops working. A calendar can keep what it last read until you remove the subscription there.",
      confirmLabel: "Turn off",
      isDestructive: true,
    });
    if (isConfirmed) mutate(deleteCalendarFeed);
  }

  async function openSubscription(url: string) {
    // Most Android phones have no app for webcal links.
    await links
      .openUrl(url.replace(/^https?:/, "webcal:"))
      .catch(() =>
        copyToClipboard(url, "No app here can subscribe. Link copied: add it on the web."),
      );
  }

  return {
    isPending,
    createLink: () => mutate(createCalendarFeed),
    confirmReplaceLink,
    confirmTurnOff,
    openSubscription,
  };
}
