"""Settings that production and development share."""

from datetime import timedelta
from pathlib import Path

import environ

from config.service_urls import validate_credentials
from threadwork.core import limits

env = environ.Env()

for variable in ("DATABASE_URL", "EMAIL_URL", "REDIS_URL"):
    validate_credentials(variable, env.str(variable, default=""))

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
# The origin at which phones reach this server.
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "knox",
    "threadwork.core",
    "threadwork.accounts",
    "threadwork.sessions",
    "threadwork.notifications",
    "threadwork.chat",
    "threadwork.tasks",
    "threadwork.events",
    "threadwork.activity",
    "threadwork.checklists",
    "threadwork.files",
    "threadwork.realtime",
    "threadwork.search",
    "threadwork.sharing",
    "threadwork.invitations",
    "threadwork.trash",
    "threadwork.transfers",
    "threadwork.calendar_feed",
    "threadwork.duplication",
    "threadwork.overview",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "threadwork.core.middleware.JsonCompressionMiddleware",
    "threadwork.core.middleware.NoStoreMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=16)
DATABASES = {"default": env.db("DATABASE_URL")}
# `core.apps.replace_broken_connection` tests pooled connections, in place of CONN_HEALTH_CHECKS.
DATABASES["default"].setdefault("OPTIONS", {}).update(
    pool={"min_size": 1, "max_size": DATABASE_POOL_SIZE, "timeout": 10, "max_idle": 60},
    # JIT compilation takes longer than any query of this application, and the default page cost,
    # which assumes a spinning disk, makes the planner scan membership tables once per session.
    options="-c jit=off -c random_page_cost=1.1",
    # Prepares a statement on its third use. Planning the permission view takes longer than
    # reading it.
    server_side_binding=True,
    prepare_threshold=2,
)
# How long a request may hold a connection while it waits for one lock. Below the pool's timeout.
REQUEST_LOCK_TIMEOUT_SECONDS = 5
# Ends the wait for a host that does not answer. DATABASE_URL's query string overrides these.
for option, value in {
    "connect_timeout": 5,
    "tcp_user_timeout": 30_000,
    "keepalives_idle": 30,
}.items():
    DATABASES["default"]["OPTIONS"].setdefault(option, value)

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
STORAGE_QUOTA_MB = env.int("STORAGE_QUOTA_MB", default=5120)
MIN_FREE_DISK_MB = env.int("MIN_FREE_DISK_MB", default=1024)

DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Threadwork <threadwork@localhost>")
globals().update(env.email("EMAIL_URL", default="smtp://localhost:25"))

# The email domains that may sign up uninvited. When it is empty, every domain may.
SIGNUP_DOMAINS = env.str("SIGNUP_DOMAINS", default="").lower().replace(",", " ").split()

# Where to get the app. The page behind a link names it.
APP_DOWNLOAD_URL = env.str("APP_DOWNLOAD_URL", default="")

REDIS_URL = env.str("REDIS_URL", default="")
# For the calls that a request makes, through `core.redis.call_redis`.
REDIS_TIMEOUT_SECONDS = 0.5
REDIS_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
CACHES = {
    "default": {
        # Keeps one connection pool per process. Under ASGI, Django's backend connects per request.
        "BACKEND": "django_redis.cache.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"CONNECTION_POOL_KWARGS": REDIS_OPTIONS},
    },
    # For `core/page_cache.py`. TIMEOUT expires the pages of revisions that a failover lost.
    "pages": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "pages",
        "TIMEOUT": 60,
        "OPTIONS": {"MAX_ENTRIES": 256},
    },
    # The same for `sessions/shared_summaries.py`.
    "summaries": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "summaries",
        "TIMEOUT": 60,
        "OPTIONS": {"MAX_ENTRIES": 4096},
    },
}
REALTIME_BROKER = "threadwork.realtime.brokers.RedisBroker"
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 5, "socket_timeout": 5}
# 9 is the lowest priority in Redis, so a backlog of images delays no reminder or email.
CELERY_TASK_ROUTES = {"threadwork.files.jobs.create_thumbnail": {"priority": 9}}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
# Workers log through LOGGING below.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# scope: (request count, window in seconds), per user, or per client address when signed out.
RATE_LIMITS = {
    "write": (1800, 60),
    "upload": (300, 60),
    "import": (120, 60),
    "typing": (300, 60),
    # Emails and wrong guesses. `accounts/sign_in_limits.py` counts these two in PostgreSQL.
    "sign_in_code": (60, 3600),
    "sign_in": (120, 3600),
    "access_request": (20, 3600),
    "join_account": (20, 3600),
    "duplicate_session": (60, 3600),
    "export": (60, 3600),
    # Per feed address.
    "calendar_feed": (120, 3600),
}

# path pattern: body size in bytes. Every other path takes limits.JSON_BODY_BYTES.
UPLOAD_BODY_LIMITS = {
    r"/sessions/[^/]+/files": limits.FILE_BYTES,
    r"/me/avatar": limits.AVATAR_BYTES,
    r"(/sessions/[^/]+)?/imports": limits.IMPORT_BYTES,
}
FILE_UPLOAD_HANDLERS = [
    "django.core.files.uploadhandler.MemoryFileUploadHandler",
    "threadwork.core.upload_handlers.CleanupUploadHandler",
]
# Path patterns whose response is streamed. See config/http.py.
DOWNLOAD_PATHS = [
    r"/files/[^/]+(/thumbnail)?",
    r"/users/[^/]+/avatar",
    r"/sessions/[^/]+/export",
    r"/me/export",
]
# Exports that a process sends at a time, in all and to one user.
EXPORT_COUNT = 6
USER_EXPORT_COUNT = 2
# Downloads that a process authorizes at a time, each with a thread and a database connection.
DOWNLOAD_VIEW_COUNT = max(1, DATABASE_POOL_SIZE // 2)
# "METHOD path" pattern: threads per process. A request runs in the first pool that matches. The
# threads that can wait for a session lock, SOCKET_THREAD_COUNT included, are fewer than the
# database connections, so some always remain for reads.
REQUEST_POOLS = {
    r"GET /health": 4,
    # Nobody waits for a calendar's fetch, and writing a large feed takes the processor.
    r"(GET|HEAD) /calendar\.ics": 1,
    # After a restart all phones check at once, and then fetch what they missed. Few threads pace
    # them, so that sends and the reads of open screens keep most of the processor.
    r"GET /sync": 3,
    r"(GET|HEAD|OPTIONS) .*": DATABASE_POOL_SIZE,
    # Waits for the mail server, without a database connection.
    r"POST /auth/code": 24,
    # A process decodes one image at a time.
    r"PUT /me/avatar": 1,
    r"POST /sessions/[^/]+/files": max(1, DATABASE_POOL_SIZE * 3 // 16),
    # Reads a file or computes its preview, without a session lock.
    r"(POST|PATCH) (/sessions/[^/]+)?/imports(/[^/]+(/confirm)?)?": 2,
    r".*": max(1, DATABASE_POOL_SIZE * 3 // 8),
}
SOCKET_THREAD_COUNT = max(1, DATABASE_POOL_SIZE // 4)
# How long a client may stall in a request, a response or a socket's handshake.
CLIENT_TIMEOUT_SECONDS = env.float("CLIENT_TIMEOUT_SECONDS", default=30)

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["threadwork.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["threadwork.core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["django_orjson.rest_framework.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "threadwork.core.json.JsonNegotiation",
    "DEFAULT_THROTTLE_CLASSES": ["threadwork.core.throttling.WriteThrottle"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "threadwork.core.error_handling.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
    # uvicorn resolves the client address from the headers of trusted proxies only.
    "NUM_PROXIES": 0,
}

KNOX_TOKEN_MODEL = "knox.AuthToken"  # noqa: S105
REST_KNOX = {
    "AUTH_HEADER_PREFIX": "Bearer",
    "TOKEN_TTL": timedelta(days=90),
    "MIN_REFRESH_INTERVAL": 3600,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Threadwork API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    "SCHEMA_PATH_PREFIX": "/",
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": {
        "AccessDecisionState": "threadwork.sharing.serializers.DECISIONS",
        "AccessRequestState": "threadwork.sessions.models.AccessRequestState",
        "ActivityAction": "threadwork.activity.models.ActivityAction",
        "ActivityField": "threadwork.activity.models.ActivityField",
        "Approval": "threadwork.tasks.models.Approval",
        "ConflictField": "threadwork.core.serializers.CONFLICT_FIELDS",
        "GrantLevel": "threadwork.sessions.serializers.GRANT_LEVEL_NAMES",
        "ImportField": "threadwork.transfers.models.ImportField",
        "HandoverOutcome": "threadwork.sharing.serializers.HandoverOutcome",
        "ImportFormat": "threadwork.transfers.models.ImportFormat",
        "ImportQuestionKind": "threadwork.transfers.models.QuestionKind",
        "ImportState": "threadwork.transfers.models.ImportState",
        "InvitationState": "threadwork.invitations.models.InvitationState",
        "ItemKind": "threadwork.sessions.models.ItemKind",
        "Level": "threadwork.sessions.serializers.LEVEL_NAMES",
        "MessageKind": "threadwork.chat.models.MessageKind",
        "TrashKind": "threadwork.trash.models.TrashKind",
        "NotificationKind": "threadwork.notifications.models.NotificationKind",
        "NotifyLevel": "threadwork.notifications.models.NotifyLevel",
        "Priority": "threadwork.tasks.models.Priority",
        "RedisStatus": "threadwork.core.health.RedisStatus",
        "RefKind": "threadwork.notifications.models.RefKind",
        "Role": "threadwork.accounts.models.Role",
        "SessionDeletionReason": "threadwork.sessions.serializers.SessionDeletionReason",
        "SessionStatus": "threadwork.sessions.models.SessionStatus",
        "SessionType": "threadwork.sessions.models.SessionType",
        "StorageStatus": "threadwork.core.health.StorageStatus",
        "TargetType": "threadwork.sessions.models.TargetType",
        "TaskStatus": "threadwork.tasks.models.TaskStatus",
    },
    "POSTPROCESSING_HOOKS": [
        "config.schema.add_shared_definitions",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "threadwork.core.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # Off: its lines include the query string, which holds search terms and feed secrets.
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}
