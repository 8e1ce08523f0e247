"""Reads exports in the test's thread, without a response."""

import csv
import json
from io import BytesIO, StringIO
from zipfile import ZipFile

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from testing import factories
from threadwork.sessions.access import get_session
from threadwork.tasks.models import Task
from threadwork.transfers.exporting.archives import write_session_archive, write_user_archive
from threadwork.transfers.exporting.task_csv import write_task_csv


class Archive(ZipFile):
    def __init__(self, parts):
        super().__init__(BytesIO(b"".join(parts)))

    def read_json(self, name):
        return json.loads(self.read(f"data/{name}.json"))

    def read_text(self, path):
        return self.read(path).decode()

    def read_everything(self):
        return "".join(name + self.read_text(name) for name in self.namelist())


def export_session(session, user=None):
    user = user or session.owner
    return Archive(write_session_archive(user=user, session=get_session(user, session.id)))


def export_user(user):
    return Archive(write_user_archive(user=user))


def export_csv(session, user=None):
    tasks = Task.objects.filter(session=session)
    return b"".join(write_task_csv(tasks, user=user or session.owner))


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def create_stored_file(content=b"bytes", **fields):
    file = factories.FileItemFactory(size_bytes=len(content), **fields)
    default_storage.save(file.storage_path, ContentFile(content))
    return file
