from rest_framework import serializers

from threadwork.accounts.serializers import EmailField
from threadwork.core import limits
from threadwork.core.fields import IdListField, TimestampField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.invitations.emails import is_plain_address
from threadwork.invitations.models import Invitation, InvitationState
from threadwork.sessions.serializers import GrantLevelField


class InvitationFieldsSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    account_id = serializers.UUIDField(allow_null=True, help_text="Null for a session.")
    session_id = serializers.UUIDField(allow_null=True, help_text="Null for an account.")
    level = GrantLevelField(allow_null=True, help_text="Null for an account.")
    state = serializers.ChoiceField(InvitationState.choices, source="current_state")
    sent_at = TimestampField()
    expires_at = TimestampField()


class InvitationSerializer(InvitationFieldsSerializer):
    """An invitation as an admin of its account, or the owner of its session, sees it."""

    email = serializers.EmailField()
    team_ids = serializers.SerializerMethodField()
    is_undeliverable = serializers.BooleanField(help_text="Whether its latest email failed.")

    def get_team_ids(self, invitation: Invitation) -> list[str]:
        return sorted(str(team.id) for team in invitation.teams.all())


class InvitationPageSerializer(PageSerializer):
    results = InvitationSerializer(many=True)


class ReceivedInvitationSerializer(InvitationFieldsSerializer):
    """An invitation as its recipient sees it."""

    name = serializers.CharField(source="target_name", help_text="Of the account or session.")
    sender_name = serializers.CharField(source="sender.display_name")
    sender_email = serializers.EmailField(source="sender.email")


class ReceivedInvitationPageSerializer(PageSerializer):
    results = ReceivedInvitationSerializer(many=True)


class RecipientSerializer(CamelCaseSerializer):
    email = EmailField()

    def validate_email(self, email: str) -> str:
        if not is_plain_address(email):
            raise serializers.ValidationError("Enter an email address such as ana@example.com.")
        return email


class AccountInvitationCreateSerializer(RecipientSerializer):
    team_ids = IdListField(max_length=limits.INVITATION_TEAMS, required=False)


class SessionInvitationCreateSerializer(RecipientSerializer):
    level = GrantLevelField()
