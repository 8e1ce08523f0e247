import { useState } from "react";

/** The pull-to-refresh props of a list. `refreshData` shows its own error, and must not reject. */
export function useRefreshProps(refreshData: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await refreshData();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: () => void refreshList() };
}
