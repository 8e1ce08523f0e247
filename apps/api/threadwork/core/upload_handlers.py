from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Any

from django.core.files.uploadedfile import UploadedFile
from django.core.files.uploadhandler import TemporaryFileUploadHandler


class CleanupUploadHandler(TemporaryFileUploadHandler):
    """Removes its temporary file when a write fails.

    Django leaves that to the garbage collector, so a disk that filled up once would stay full.
    """

    def receive_data_chunk(self, raw_data: bytes, start: int) -> bytes | None:
        with self._remove_file_on_error():
            return super().receive_data_chunk(raw_data, start)

    def file_complete(self, file_size: int) -> "UploadedFile[Any] | None":
        with self._remove_file_on_error():
            return super().file_complete(file_size)

    @contextmanager
    def _remove_file_on_error(self) -> Iterator[None]:
        try:
            yield
        except OSError:
            # `close` removes the file, then raises for the bytes that it could not flush.
            with suppress(OSError):
                self.file.close()
            raise
