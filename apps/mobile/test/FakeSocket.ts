import { EventEmitter } from "node:events";

/** A local stand-in for the Socket.IO client. Tests simulate server events with `receive`. */
export class FakeSocket {
  connected = false;
  active = true;
  isServerReachable = true;
  /** Everything that the client emitted, as `[name, payload]`. */
  sent = [];
  /** Returns the acknowledgement of an emitted event. Rejecting simulates a timeout. */
  acknowledge = jest.fn(() => new Promise(() => {}));

  #emitter = new EventEmitter().setMaxListeners(0);
  #catchAllListeners = [];

  on(name, listener) {
    this.#emitter.on(name, listener);
    return this;
  }

  off(name, listener) {
    this.#emitter.off(name, listener);
    return this;
  }

  onAny(listener) {
    this.#catchAllListeners.push(listener);
    return this;
  }

  connect() {
    if (this.connected) return this;
    this.connected = this.isServerReachable;
    if (this.connected) this.#emitter.emit("connect");
    else this.#emitter.emit("connect_error", new Error("websocket error"));
    return this;
  }

  disconnect() {
    if (!this.connected) return this;
    this.connected = false;
    this.#emitter.emit("disconnect", "io client disconnect");
    return this;
  }

  timeout() {
    return this;
  }

  get volatile() {
    return this;
  }

  emit(name, payload) {
    this.sent.push([name, payload]);
    return this;
  }

  async emitWithAck(name, payload) {
    this.emit(name, payload);
    return this.acknowledge(payload);
  }

  receive(name, payload) {
    for (const listener of this.#catchAllListeners) listener(name, payload);
    this.#emitter.emit(name, payload);
  }

  goOffline() {
    this.isServerReachable = false;
    this.disconnect().connect();
  }

  goOnline() {
    this.isServerReachable = true;
    this.connect();
  }
}
