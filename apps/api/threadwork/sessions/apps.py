from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class SessionsConfig(AppConfig):
    name = "threadwork.sessions"
    # The default label, "sessions", is that of django.contrib.sessions.
    label = "work_sessions"

    def ready(self) -> None:
        autodiscover_modules("item_types")
