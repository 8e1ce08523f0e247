import os
import subprocess
import tarfile
from pathlib import Path
from typing import get_args

from django.conf import settings
from django.db import connection
from psycopg.conninfo import conninfo_to_dict, make_conninfo

from threadwork.files.models import FileItem
from threadwork.files.storage import StorageDirectory, suspend_deletions

DUMP_NAME = "threadwork.dump"
ARCHIVE_NAME = "media.tar"


def write_backup(output_directory: Path) -> int:
    """Write DUMP_NAME and ARCHIVE_NAME, and return the count of archived files.

    Bytes are stored before their row is committed, and none are removed meanwhile, so the archive
    has every file that the earlier dump refers to.
    """
    with suspend_deletions():
        has_files = FileItem.with_trash.exists()
        _dump_database(output_directory / DUMP_NAME)
        file_count = _archive_media(output_directory / ARCHIVE_NAME)
    if has_files and not file_count:
        raise FileNotFoundError(f"The database has files, but {settings.MEDIA_ROOT} has none")
    return file_count


def _dump_database(output_path: Path) -> None:
    parameters = conninfo_to_dict(
        os.environ["DATABASE_URL"], dbname=connection.settings_dict["NAME"]
    )
    environment = dict(os.environ)
    # Every user of the machine can read a process's arguments.
    if password := parameters.pop("password", None):
        environment["PGPASSWORD"] = str(password)
    arguments = ["--format", "custom", "--file", str(output_path), make_conninfo("", **parameters)]
    subprocess.run(["pg_dump", *arguments], env=environment, check=True)  # noqa: S603, S607


def _archive_media(output_path: Path) -> int:
    media_root = Path(settings.MEDIA_ROOT)
    # `iterdir` raises for an unreadable directory, which `glob` would skip.
    paths = [
        path
        for name in get_args(StorageDirectory)
        if (media_root / name).exists()
        for prefix_directory in (media_root / name).iterdir()
        for path in prefix_directory.iterdir()
    ]
    with tarfile.open(output_path, "w", dereference=True) as archive:
        for path in paths:
            archive.add(path, path.relative_to(media_root))
    return len(paths)
