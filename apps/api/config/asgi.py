import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Loads the apps, which the imports below require.
django_application = get_asgi_application()

import socketio
from channels.routing import ProtocolTypeRouter

from threadwork.core.body_limit import BodyLimitMiddleware
from threadwork.sync.sockets import server

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(django_application), "websocket": socketio.ASGIApp(server)}
)
