"""Reads that the tests of several apps make."""

from testing.clients import create_client


def fetch_changes(session, after_revision=0):
    path = f"/sessions/{session.id}/changes"
    return create_client(session.owner).get(path, {"afterRevision": after_revision}).json()
