from hashlib import sha256

from tests.upgrade.releases import API_DIRECTORY


def test_released_migration_files_are_unchanged(release):
    expected = release.manifest["migrations"]

    checksums = {path: sha256((API_DIRECTORY / path).read_bytes()).hexdigest() for path in expected}

    assert checksums == expected
