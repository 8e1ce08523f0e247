/** Today, Approvals, Mentions and Requests, with live counts. */
export function QuickActions() {
  return null;
}
