import gc
import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Loads the apps, which the imports below require.
django.setup(set_prefix=False)

import socketio
from channels.routing import ProtocolTypeRouter
from django.conf import settings

from config.http import http_application
from threadwork.realtime.handshakes import HandshakeTimeoutMiddleware
from threadwork.realtime.sockets import server

# Not in the settings, because jobs and migrations must wait for as long as a lock is held.
settings.DATABASES["default"]["OPTIONS"]["options"] += (
    f" -c lock_timeout={settings.REQUEST_LOCK_TIMEOUT_SECONDS}s"
)

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": HandshakeTimeoutMiddleware(socketio.ASGIApp(server))}
)

# By default, a list of a few hundred rows triggers several collections, some of which traverse
# every module loaded above.
gc.freeze()
gc.set_threshold(20_000)
