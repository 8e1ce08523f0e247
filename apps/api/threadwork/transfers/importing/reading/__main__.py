"""The child process of `reader_process`: a file on stdin, an encoded `Document` on stdout."""

import resource
import sys

from threadwork.transfers.importing.reading.documents import UnreadableFileError, encode_document
from threadwork.transfers.importing.reading.files import read_document
from threadwork.transfers.importing.reading.reader_process import (
    MAX_MEMORY_BYTES,
    REJECTED_EXIT_CODE,
)


def main() -> int:
    # macOS does not implement this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        sys.stdout.buffer.write(encode_document(read_document(sys.stdin.buffer.read())))
    except UnreadableFileError as error:
        sys.stdout.buffer.write(error.message.encode())
        return REJECTED_EXIT_CODE
    return 0


if __name__ == "__main__":
    sys.exit(main())
