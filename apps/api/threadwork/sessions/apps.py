from django.apps import AppConfig


class SessionsConfig(AppConfig):
    name = "threadwork.sessions"
    # The default label, "sessions", is that of django.contrib.sessions.
    label = "work_sessions"
