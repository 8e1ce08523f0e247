"""What each release stored and answered, as recorded in the repository's releases directory."""

import json
from pathlib import Path

API_DIRECTORY = Path(__file__).resolve().parents[2]
RELEASES_DIRECTORY = API_DIRECTORY.parents[1] / "releases"


class Release:
    def __init__(self, directory):
        self.name = directory.name
        self.directory = directory
        self.manifest = json.loads(self.read_text("manifest.json"))
        self.responses = [
            json.loads(line) for line in self.read_text("responses.jsonl").splitlines()
        ]

    def read_text(self, file_name):
        return (self.directory / file_name).read_text(encoding="utf-8")

    def get_recorded_body(self, user, path):
        return next(
            response["body"]
            for response in self.responses
            if (response["user"], response["path"]) == (user, path)
        )


RELEASES = [Release(directory) for directory in sorted(RELEASES_DIRECTORY.glob("v*"))]
