"""Reads a file in a child process, with limits on memory and time.

A small workbook can make a parser allocate gigabytes, and parsers hold the GIL for seconds.
"""

import logging
import subprocess
import sys
from pathlib import Path

import threadwork
from threadwork.transfers.importing.reading.documents import UnreadableFileError

logger = logging.getLogger(__name__)

MAX_MEMORY_BYTES = 768 * 2**20
TIMEOUT_SECONDS = 45
# The child's stdout is then a message for the user.
REJECTED_EXIT_CODE = 3
_FAILURE_MESSAGE = (
    "This file is too large or too complex to read. Save only the sheet with your tasks as CSV, "
    "and import that."
)


def read_in_child_process(data: bytes) -> bytes:
    """The encoded `Document` of the file `data`. Raises UnreadableFileError."""
    try:
        result = subprocess.run(
            [sys.executable, "-m", "threadwork.transfers.importing.reading"],
            cwd=Path(threadwork.__file__).parent.parent,
            input=data,
            stdout=subprocess.PIPE,
            # A parser's error can quote the file, which must not reach the log.
            stderr=subprocess.DEVNULL,
            timeout=TIMEOUT_SECONDS,
            check=False,
        )
    except subprocess.TimeoutExpired:
        raise UnreadableFileError(_FAILURE_MESSAGE) from None
    if result.returncode == REJECTED_EXIT_CODE:
        raise UnreadableFileError(result.stdout.decode())
    if result.returncode != 0:
        logger.warning("The import reader exited with code %d", result.returncode)
        raise UnreadableFileError(_FAILURE_MESSAGE)
    return result.stdout
