import gc
import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Loads the apps, which the imports below require.
django.setup(set_prefix=False)

import socketio
from channels.routing import ProtocolTypeRouter

from threadwork.core.asgi_handler import ThreadPoolHandler
from threadwork.core.body_limit import BodyLimitMiddleware
from threadwork.realtime.sockets import server

django_application = ThreadPoolHandler()
application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(django_application), "websocket": socketio.ASGIApp(server)}
)

# By default, a list of a few hundred rows triggers several collections, some of which traverse
# every module loaded above.
gc.freeze()
gc.set_threshold(20_000)
