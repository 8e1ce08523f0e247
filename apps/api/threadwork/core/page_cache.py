"""Rendered pages in the memory of each process, so that a hit needs no round trip to Redis."""

from collections.abc import Callable
from hashlib import sha256

import orjson
from django.core.cache import caches

from threadwork.core.serializers import Payload

# With MAX_ENTRIES in settings.CACHES, this bounds the cache at 32 MB.
MAX_PAGE_BYTES = 128 * 1024


def get_cached_page(key: str, build_payload: Callable[[], Payload]) -> orjson.Fragment:
    """The JSON of `build_payload()`, as the data of a `Response`. Authorize the user first.

    Nothing invalidates an entry, so `key` must contain a revision that advances with every change
    to the payload. Read it before the payload, which is then never older than its key.
    """
    cache = caches["pages"]
    digest = sha256(key.encode()).hexdigest()
    content = cache.get(digest)
    if content is None:
        content = orjson.dumps(build_payload())
        if len(content) <= MAX_PAGE_BYTES:
            cache.set(digest, content)
    return orjson.Fragment(content)
