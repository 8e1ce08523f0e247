from pathlib import Path
from subprocess import CalledProcessError
from tempfile import TemporaryDirectory
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from threadwork.files.backups import write_backup


class Command(BaseCommand):
    help = "Copy the database and MEDIA_ROOT into a new directory. The server can keep running."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_directory", type=Path)

    def handle(self, *, output_directory: Path, **options: Any) -> None:
        if output_directory.exists():
            raise CommandError(f"{output_directory} exists. Name a new directory.")
        try:
            output_directory.parent.mkdir(parents=True, exist_ok=True)
            # Only its owner can read the directory, and it gets its name once it is complete.
            with TemporaryDirectory(".partial", dir=output_directory.parent) as partial_directory:
                file_count = write_backup(Path(partial_directory))
                Path(partial_directory).rename(output_directory)
        except (OSError, CalledProcessError) as error:
            raise CommandError(f"No backup was written: {error}") from error
        self.stdout.write(f"Wrote the database and {file_count} files to {output_directory}.")
