from datetime import timedelta

from django.utils import timezone
from knox.models import AuthToken

from threadwork.accounts.models import SignInCode
from threadwork.accounts.sign_in import REQUEST_WINDOW
from threadwork.core.scheduling import run_every


@run_every(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = timezone.now()
    AuthToken.objects.filter(expiry__lte=now).delete()
    # The row also holds the request count, so it is kept for REQUEST_WINDOW after expiry.
    SignInCode.objects.filter(expires_at__lte=now - REQUEST_WINDOW).delete()
