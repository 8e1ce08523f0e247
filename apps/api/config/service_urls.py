from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured


def validate_credentials(variable: str, url: str) -> None:
    """Reject a `url` whose user name or password has an unescaped reserved character.

    URL parsers take part of such a password for the port, and quote it in their error.
    """
    if _has_unescaped_credentials(url):
        raise ImproperlyConfigured(
            f"The user name or password in {variable} has a reserved character. Percent-encode "
            "it: %2F for /, %3F for ?, %23 for #, %5B for [, %5D for ] and %25 for %."
        )


def _has_unescaped_credentials(url: str) -> bool:
    try:
        parts = urlsplit(url)
    except ValueError:
        # Brackets around something other than an IPv6 address.
        return "@" in url
    # A "/", "?" or "#" ends the authority early, which leaves the credentials' "@" after it.
    if ":" not in parts.netloc:
        return False
    if "@" in parts.path + parts.fragment:
        return True
    # A valid query can hold "@" too, as in `host:5432/name?user=ana@example.com`.
    return "@" in parts.query and not parts.path
