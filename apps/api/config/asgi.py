import gc
import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Loads the apps, which the imports below require.
django.setup(set_prefix=False)

import socketio
from channels.routing import ProtocolTypeRouter

from config.http import http_application
from threadwork.realtime.handshakes import HandshakeTimeoutMiddleware
from threadwork.realtime.sockets import server

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": HandshakeTimeoutMiddleware(socketio.ASGIApp(server))}
)

# By default, a list of a few hundred rows triggers several collections, some of which traverse
# every module loaded above.
gc.freeze()
gc.set_threshold(20_000)
