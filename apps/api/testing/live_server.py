"""The ASGI application on a loopback port, with a blocking Socket.IO client for it."""

import asyncio
import socket
from queue import Queue
from threading import Thread

import socketio
import uvicorn

from config.server import DEFAULT_OPTIONS

TIMEOUT_SECONDS = 20


class HandshakeRejectedError(Exception):
    pass


class LiveServer:
    def __init__(self):
        listener = socket.create_server(("127.0.0.1", 0))
        self.port = listener.getsockname()[1]
        self._loop = asyncio.new_event_loop()
        Thread(target=self._loop.run_forever, daemon=True).start()
        config = uvicorn.Config(**DEFAULT_OPTIONS, log_config=None)
        # Loading replaces the log handlers, which in the server's thread would race with a test.
        config.load()
        self._server = uvicorn.Server(config)
        self._serving = asyncio.run_coroutine_threadsafe(self._server.serve([listener]), self._loop)

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result(TIMEOUT_SECONDS)

    def connect_socket(self, token):
        return SocketClient(self, token)

    def stop(self):
        self._server.should_exit = True
        self._serving.result(TIMEOUT_SECONDS)


class SocketClient:
    def __init__(self, server, token):
        self._server = server
        self._events = Queue()
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda event, payload: self._events.put((event, payload)))
        self._client.on("disconnect", lambda reason: self._events.put(("disconnect", reason)))
        self._client.on("connect_error", lambda error: self._events.put(("connect_error", error)))
        url = f"http://127.0.0.1:{server.port}"
        options = {"transports": ["websocket"], "wait_timeout": TIMEOUT_SECONDS}
        try:
            server.run_coroutine(self._client.connect(url, auth={"token": token}, **options))
        except socketio.exceptions.ConnectionError as error:
            raise HandshakeRejectedError(self.wait_for_event("connect_error")["message"]) from error

    def call(self, event, payload):
        """Emit `event` and return its acknowledgement."""
        return self._server.run_coroutine(self._client.call(event, payload))

    def read_event(self):
        """The next (name, payload), waiting for one if necessary."""
        return self._events.get(timeout=TIMEOUT_SECONDS)

    def wait_for_event(self, expected_name):
        """The payload of the next event named `expected_name`. Earlier events are discarded."""
        while True:
            name, payload = self.read_event()
            if name == expected_name:
                return payload

    def disconnect(self):
        self._server.run_coroutine(self._client.disconnect())
