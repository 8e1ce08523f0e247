import { createStore } from "zustand/vanilla";

import type { NetworkState } from "../platform/types";
import { createBatch } from "./batch";
import type { AppSocket } from "./socket";

const REJECTED_RETRY_DELAY_MS = 2_000;
/** The other end closed the connection, as a server that restarts does for all phones at once. */
const OUTAGE_REASONS = ["transport close", "transport error"];

/** "connecting" lasts until an attempt fails, so a quick reconnect shows no offline banner. */
export type ConnectionStatus = "connecting" | "online" | "offline";

export function createConnection(
  socket: AppSocket,
  signal: AbortSignal,
  onUnauthorized: () => void,
) {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: "connecting" }));
  const retries = createBatch<string>(REJECTED_RETRY_DELAY_MS, signal, () => socket.connect());
  let outageStartTime: number | undefined;

  socket.on("connect", () => store.setState({ status: "online" }));

  socket.on("disconnect", (reason) => {
    outageStartTime = OUTAGE_REASONS.includes(reason) ? Date.now() : undefined;
    if (store.getState().status === "online") store.setState({ status: "connecting" });
    // Socket.IO does not reconnect after the server disconnects it. A new handshake reports the reason.
    if (reason === "io server disconnect" && !signal.aborted) socket.connect();
  });

  socket.on("connect_error", (error) => {
    if (error.message === "unauthorized") return onUnauthorized();
    store.setState({ status: "offline" });
    // Socket.IO does not retry a handshake that the server rejected, such as in a database outage.
    if (!socket.active) retries.addValue(error.message);
  });

  signal.addEventListener("abort", () => socket.disconnect());

  /** Starts a new attempt now, without waiting for the heartbeat or the reconnection backoff. */
  function reconnectSocket() {
    outageStartTime = undefined;
    if (!signal.aborted) socket.disconnect().connect();
  }

  function ensureConnected() {
    if (!socket.connected) reconnectSocket();
  }

  let networkType: NetworkState["type"];

  function handleNetworkChange({ isOnline, type = networkType }: NetworkState) {
    const { status } = store.getState();
    // After a handover, the socket stays bound to the old interface until its ping timeout.
    const isHandover = networkType !== undefined && type !== networkType;
    networkType = type;
    if (isOnline && (status === "offline" || isHandover)) reconnectSocket();
    if (!isOnline && status !== "offline") {
      store.setState({ status: "offline" });
      reconnectSocket();
    }
  }

  /** The time since the server closed the socket. 0 if the phone caused the last reconnection. */
  function getOutageMs(): number {
    return outageStartTime === undefined ? 0 : Date.now() - outageStartTime;
  }

  return { store, getOutageMs, ensureConnected, handleNetworkChange };
}
