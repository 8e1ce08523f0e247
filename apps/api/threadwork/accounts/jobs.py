from datetime import timedelta

from django.utils import timezone
from knox.models import AuthToken

from threadwork.accounts.models import SignInCode, SignInEvent, SignInEventKind
from threadwork.accounts.sign_in_limits import EMAIL_WINDOW, GUESS_WINDOW
from threadwork.core.scheduling import run_every


@run_every(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = timezone.now()
    AuthToken.objects.filter(expiry__lte=now).delete()
    # Kept for a while, so that a late attempt is told that the code expired.
    SignInCode.objects.filter(expires_at__lte=now - EMAIL_WINDOW).delete()
    events = SignInEvent.objects.filter(created_at__lte=now - EMAIL_WINDOW)
    events.exclude(kind=SignInEventKind.WRONG_GUESS, created_at__gt=now - GUESS_WINDOW).delete()
