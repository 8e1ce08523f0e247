"""The query of an export, and the JSON files of an archive. See docs/api/export.md."""

from typing import Any

from django.db import models
from rest_framework import serializers

from threadwork.accounts.models import Role
from threadwork.chat.serializers import MessageSerializer
from threadwork.core.fields import TimestampField
from threadwork.core.serializers import CamelCaseSerializer
from threadwork.events.serializers import EventSerializer
from threadwork.sessions.models import Session
from threadwork.sessions.serializers import LevelField


class ExportFormat(models.TextChoices):
    CSV = "csv"
    ZIP = "zip"


class ExportQuerySerializer(CamelCaseSerializer):
    format = serializers.ChoiceField(ExportFormat.choices, default=ExportFormat.CSV)


class ArchivedMessageSerializer(MessageSerializer):
    reply_to_id = serializers.UUIDField(allow_null=True)

    def get_declared_fields(self) -> dict[str, Any]:
        fields = super().get_declared_fields()
        # The quote would copy text that the archive does not hold.
        del fields["reply_to"], fields["deleted"]
        return fields


class ArchivedEventSerializer(EventSerializer):
    excluded_dates = serializers.ListField(child=serializers.DateField())


class ArchivedSessionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    description = serializers.CharField()
    type = serializers.CharField()
    status = serializers.CharField()
    archived = serializers.BooleanField()
    labels = serializers.SerializerMethodField()
    level = LevelField()
    created_at = TimestampField()

    def get_labels(self, session: Session) -> list[str]:
        return sorted(session_label.label.name for session_label in session.session_labels.all())


class ArchivedAccountSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="account_id")
    name = serializers.CharField(source="account.name")
    role = serializers.ChoiceField(Role.choices)


class ArchivedTeamSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="team_id")
    account_id = serializers.UUIDField(source="team.account_id")
    name = serializers.CharField(source="team.name")


class ArchivedPreferenceSerializer(CamelCaseSerializer):
    session_id = serializers.UUIDField()
    notify = serializers.CharField(allow_null=True)
    pinned = serializers.BooleanField()
