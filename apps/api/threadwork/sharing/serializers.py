from typing import Any

from django.db import models
from rest_framework import serializers

from threadwork.accounts.serializers import IdentifiedUserSerializer, UserSerializer
from threadwork.core import limits
from threadwork.core.fields import TextField, TimestampField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.sessions.models import AccessRequestState, TargetType
from threadwork.sessions.serializers import (
    GrantLevelField,
)

DECISIONS = [AccessRequestState.APPROVED.value, AccessRequestState.DENIED.value]


class GrantSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    level = GrantLevelField()


class HandoverOutcome(models.TextChoices):
    # The successor becomes its owner.
    TRANSFERRED = "transferred"
    # It keeps its owner, and only tasks pass on.
    KEPT = "kept"
    # Nobody else has access, so it moves to its owner's personal account, or is deleted with them.
    MOVED = "moved"
    DELETED = "deleted"


class SessionHandoverSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="session.id")
    name = serializers.CharField(source="session.name")
    outcome = serializers.ChoiceField(HandoverOutcome.choices)
    successor_id = serializers.UUIDField(allow_null=True)
    leaves_account = serializers.BooleanField(
        help_text="Whether it moves to the successor's account, because no member has access."
    )
    assigned_task_count = serializers.IntegerField()
    approver_task_count = serializers.IntegerField()


class SuccessorCandidateSerializer(IdentifiedUserSerializer):
    session_count = serializers.IntegerField(help_text="How many of the sessions they can reach.")


class DeparturePreviewSerializer(CamelCaseSerializer):
    """Covers only the sessions that the caller can reach."""

    version = serializers.CharField(help_text="Send it as `previewVersion`.")
    assigned_task_count = serializers.IntegerField(help_text="Open tasks assigned to the user.")
    approver_task_count = serializers.IntegerField(help_text="Open tasks that the user approves.")
    sessions = SessionHandoverSerializer(
        many=True, help_text=f"The first {limits.HANDOVER_SESSIONS} by name."
    )
    unlisted_session_count = serializers.IntegerField()
    candidates = SuccessorCandidateSerializer(many=True)


class DepartureQuerySerializer(CamelCaseSerializer):
    successor_id = serializers.UUIDField(
        required=False, help_text="Takes over in each session to which they have access."
    )


class SessionSuccessorSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    successor_id = serializers.UUIDField()


class DepartureSerializer(DepartureQuerySerializer):
    sessions = serializers.ListField(
        child=SessionSuccessorSerializer(),
        max_length=limits.HANDOVER_SESSIONS,
        required=False,
        help_text="Overrides `successorId` for these sessions.",
    )
    reassign_tasks = serializers.BooleanField(
        required=False,
        help_text="False unassigns the open tasks. By default, true if a successor is named.",
    )
    preview_version = TextField(max_length=limits.PREVIEW_VERSION, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        successor_ids = {row["id"]: row["successor_id"] for row in attrs.pop("sessions", [])}
        attrs.setdefault("reassign_tasks", "successor_id" in attrs or bool(successor_ids))
        return {**attrs, "successor_ids_by_session": successor_ids}


class SessionTransferSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(source="successor_id")


class AccessRequestSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    level = GrantLevelField()
    note = serializers.CharField()
    state = serializers.ChoiceField(AccessRequestState.choices)
    created_at = TimestampField()


class AccessRequestUpdateSerializer(CamelCaseSerializer):
    session_id = serializers.UUIDField()


class GrantCreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, source="grant_id")
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    level = GrantLevelField()


class GrantUpdateSerializer(CamelCaseSerializer):
    level = GrantLevelField()


class GrantPageSerializer(PageSerializer):
    results = GrantSerializer(many=True)


class GrantTargetSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    name = serializers.CharField()
    member_count = serializers.IntegerField()
    email = serializers.EmailField(allow_null=True, help_text="For a member of your account.")


class GrantTargetPageSerializer(PageSerializer):
    results = GrantTargetSerializer(many=True)


class AccessRequestCreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, source="request_id")
    level = GrantLevelField()
    note = TextField(max_length=limits.ACCESS_REQUEST_NOTE, required=False, allow_blank=True)


class AccessDecisionSerializer(CamelCaseSerializer):
    state = serializers.ChoiceField(DECISIONS)
    level = GrantLevelField(required=False, help_text="Defaults to the requested level.")


class PendingAccessRequestSerializer(AccessRequestSerializer):
    """A request as the session's owner sees it."""

    email = serializers.EmailField(source="user.email")
    is_outside = serializers.BooleanField(help_text="Not a member of the session's account.")


class AccessRequestPageSerializer(PageSerializer):
    results = PendingAccessRequestSerializer(many=True)
    users = UserSerializer(many=True, help_text="The requesters.")


class OwnAccessRequestSerializer(CamelCaseSerializer):
    request = AccessRequestSerializer(allow_null=True)
