"""Paths in an archive that extract on Windows, macOS and Linux without overwriting each other."""

import re
import unicodedata
from collections import Counter
from pathlib import PurePosixPath

from pathvalidate import sanitize_filename

# With an extension and a counter, a name stays below the 255 bytes that file systems allow.
MAX_STEM_BYTES = 200
# macOS cannot open a path of over 1,024 bytes, the extraction directory included.
MAX_DIRECTORY_BYTES = 600

_STEM_AND_EXTENSION = re.compile(r"(.+?)(\.[A-Za-z0-9]{1,16})?", re.DOTALL)


def split_safe_name(name: str) -> tuple[str, str]:
    """The stem and the extension of `name` as one valid path segment."""
    match = _STEM_AND_EXTENSION.fullmatch(unicodedata.normalize("NFC", name))
    stem, extension = match.groups("") if match else ("", "")
    stem = sanitize_filename(stem, "_", platform="universal", max_len=MAX_STEM_BYTES)
    return stem.rstrip(". ") or "_", extension


class PathAllocator:
    def __init__(self) -> None:
        # Case-folded, because Windows and macOS ignore case.
        self._used_keys: set[str] = set()
        self._request_counts: Counter[str] = Counter()

    def allocate_path(self, directory: PurePosixPath, name: str) -> PurePosixPath:
        """A repeated "plan.pdf" becomes "plan (2).pdf"."""
        stem, extension = split_safe_name(name)
        path = directory / f"{stem}{extension}"
        requested_key = _fold_path(path)
        while _fold_path(path) in self._used_keys:
            self._request_counts[requested_key] += 1
            path = directory / f"{stem} ({self._request_counts[requested_key] + 1}){extension}"
        self._used_keys.add(_fold_path(path))
        return path

    def allocate_directory(self, parent: PurePosixPath, name: str) -> PurePosixPath:
        """Returns `parent` itself if the path would exceed MAX_DIRECTORY_BYTES."""
        path = self.allocate_path(parent, name)
        return path if len(str(path).encode()) <= MAX_DIRECTORY_BYTES else parent


def _fold_path(path: PurePosixPath) -> str:
    return str(path).upper().casefold()
