"""The limits on sign-in emails and guesses. docs/api/sign-in.md derives the chance of a guess.

They are counted in PostgreSQL, so they hold while Redis is down. None of them locks anyone out:
the limits on emails apply only while a valid code is in the mailbox, and the limits on guesses
apply only to the short code. Call these functions with the address's `SignInCode` locked.
"""

from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import salted_hmac

from threadwork.accounts.models import SignInCode, SignInEvent, SignInEventKind

EMAIL_WINDOW = timedelta(hours=1)
MAX_EMAIL_COUNT = 30
MAX_EMAIL_COUNT_PER_CLIENT = 10
# Over a limit, an email still goes out at this interval. It is shorter than CODE_LIFETIME, so the
# newest email always has a valid code.
RESEND_INTERVAL = timedelta(minutes=5)

GUESS_WINDOW = timedelta(days=30)
MAX_GUESS_COUNT = 50
MAX_GUESS_COUNT_PER_CLIENT = 15
# Wrong guesses of one client, until the next email that it requests.
MAX_ATTEMPT_COUNT = 5
ATTEMPT_WINDOW = timedelta(minutes=10)

# A subscriber usually controls a whole IPv6 network of this prefix length.
IPV6_PREFIX_LENGTH = 64

_EMAIL_KINDS = [SignInEventKind.EMAIL_PENDING, SignInEventKind.EMAIL_SENT]


def hash_client_address(client_address: str) -> str:
    """The `client_key` of an IP address. The address itself is not stored."""
    return salted_hmac("sign-in-client", _get_network(client_address)).hexdigest()


def list_blocking_emails(stored_code: SignInCode, client_key: str) -> list[SignInEvent]:
    """The recent emails with the valid code if the address is over a limit, and else none."""
    emails = _list_events(_EMAIL_KINDS, EMAIL_WINDOW).filter(email=stored_code.email)
    if stored_code.is_expired or not _is_at_limit(
        emails, client_key, MAX_EMAIL_COUNT, MAX_EMAIL_COUNT_PER_CLIENT
    ):
        return []
    since = max(stored_code.created_at, timezone.now() - RESEND_INTERVAL)
    return list(emails.filter(created_at__gte=since))


def is_client_email_limited(client_key: str) -> bool:
    """Whether the client requested too many emails, to all addresses together."""
    return _is_at_rate_limit("sign_in_code", _EMAIL_KINDS, client_key)


def exempt_emails_from_client_limit(email: str, client_key: str) -> None:
    """Lets an office behind one IP address sign up more users than that limit allows."""
    emails = _list_events(_EMAIL_KINDS, EMAIL_WINDOW).filter(email=email, client_key=client_key)
    emails.update(client_key="")


def is_short_code_blocked(email: str, client_key: str) -> bool:
    kinds = [SignInEventKind.WRONG_GUESS]
    guesses = _list_events(kinds, GUESS_WINDOW).filter(email=email)
    return _is_at_limit(
        guesses, client_key, MAX_GUESS_COUNT, MAX_GUESS_COUNT_PER_CLIENT
    ) or _is_at_rate_limit("sign_in", kinds, client_key)


def has_attempts_left(email: str, client_key: str) -> bool:
    kinds = [SignInEventKind.EMAIL_SENT, SignInEventKind.WRONG_GUESS]
    events = _list_events(kinds, ATTEMPT_WINDOW).filter(email=email, client_key=client_key)
    latest_kinds = list(events.order_by("-id").values_list("kind", flat=True)[:MAX_ATTEMPT_COUNT])
    return latest_kinds.count(SignInEventKind.WRONG_GUESS) < MAX_ATTEMPT_COUNT


def _list_events(kinds: list[SignInEventKind], window: timedelta) -> QuerySet[SignInEvent]:
    return SignInEvent.objects.filter(kind__in=kinds, created_at__gt=timezone.now() - window)


def _is_at_limit(
    events: QuerySet[SignInEvent], client_key: str, max_count: int, max_count_per_client: int
) -> bool:
    client_keys = list(events.values_list("client_key", flat=True))
    return len(client_keys) >= max_count or client_keys.count(client_key) >= max_count_per_client


def _is_at_rate_limit(scope: str, kinds: list[SignInEventKind], client_key: str) -> bool:
    max_count, window_seconds = settings.RATE_LIMITS[scope]
    events = _list_events(kinds, timedelta(seconds=window_seconds))
    return events.filter(client_key=client_key).count() >= max_count


def _get_network(client_address: str) -> str:
    try:
        address = ip_address(client_address)
    except ValueError:
        # A proxy on a Unix socket that forwards no address.
        return ""
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return str(address)
