import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Loads the apps, which the imports below require.
django.setup(set_prefix=False)

import socketio
from channels.routing import ProtocolTypeRouter
from django.conf import settings

from config.garbage_collection import tune_garbage_collector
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

tune_garbage_collector()
