import unicodedata
from typing import Any

from django.core.validators import EmailValidator
from rest_framework import serializers

from threadwork.accounts.models import Role
from threadwork.core import limits
from threadwork.core.fields import (
    CommaSeparatedIdsField,
    IdListField,
    LineField,
    PreviousLineField,
    TextField,
    TimestampField,
    TimeZoneField,
    UploadField,
)
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer


class UserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    avatar_url = serializers.CharField(allow_null=True)


class IdentifiedUserSerializer(UserSerializer):
    """A user as one viewer sees them, so never the payload of an event."""

    email = serializers.EmailField(
        source="visible_email", allow_null=True, help_text="Null unless you may see it."
    )
    is_outside = serializers.BooleanField(help_text="Not a member of the session's account.")


class UserPageSerializer(PageSerializer):
    results = UserSerializer(many=True)


class MeSerializer(UserSerializer):
    email = serializers.EmailField()
    account_id = serializers.UUIDField()
    time_zone = serializers.CharField()
    created_at = TimestampField()


class SignInResultSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    user = MeSerializer()


class AccountSerializer(CamelCaseSerializer):
    """An account as one of its members sees it."""

    # The instance is that user's AccountMember, loaded by `list_memberships`.
    id = serializers.UUIDField(source="account_id")
    name = serializers.CharField(source="account.name")
    owner_id = serializers.UUIDField(source="account.owner_id")
    role = serializers.ChoiceField(Role.choices)
    is_personal = serializers.BooleanField(help_text="Whether it is the caller's own account.")
    invite_code = serializers.CharField(allow_null=True, help_text="Null unless role is admin.")
    member_count = serializers.IntegerField()


class AccountPageSerializer(PageSerializer):
    results = AccountSerializer(many=True)


class AccountUpdateSerializer(CamelCaseSerializer):
    account_id = serializers.UUIDField()


class EmailField(TextField):
    def __init__(self) -> None:
        super().__init__(max_length=limits.EMAIL)
        self.validators.append(EmailValidator("Enter an email address such as ana@example.com."))

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class CodeField(TextField):
    """A typed or pasted code. Spaces, dashes and letter case are ignored."""

    def __init__(self) -> None:
        super().__init__(max_length=32)

    def to_internal_value(self, data: Any) -> str:
        text = unicodedata.normalize("NFKC", super().to_internal_value(data))
        # Keyboards for Arabic and other scripts type their own digits.
        return "".join(
            str(unicodedata.decimal(character, character.upper()))
            for character in text
            if character.isalnum()
        )


class SignInCodeSerializer(CamelCaseSerializer):
    email = EmailField()


class SignInSerializer(SignInCodeSerializer):
    code = CodeField()
    device_name = LineField(max_length=limits.DEVICE_NAME, required=False, allow_blank=True)


class ActiveSignInSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    device_name = serializers.CharField(allow_null=True)
    created_at = TimestampField()
    last_used_at = TimestampField(help_text="Up to an hour before the latest request.")
    is_current = serializers.BooleanField(help_text="Whether this request used its token.")


class ActiveSignInPageSerializer(PageSerializer):
    results = ActiveSignInSerializer(many=True)


class AccountJoinSerializer(CamelCaseSerializer):
    invite_code = CodeField()


class MeUpdateSerializer(CamelCaseSerializer):
    display_name = LineField(max_length=limits.DISPLAY_NAME)
    time_zone = TimeZoneField()
    account_id = serializers.UUIDField()


class AvatarUploadSerializer(CamelCaseSerializer):
    file = UploadField(max_bytes=limits.AVATAR_BYTES, source="content")


class AccountRenameSerializer(CamelCaseSerializer):
    name = LineField(max_length=limits.ACCOUNT_NAME)


class AccountCreateSerializer(AccountRenameSerializer):
    id = serializers.UUIDField(required=False, source="account_id")


class AccountPreviewSerializer(CamelCaseSerializer):
    """An account as the holder of its invite code sees it."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    member_count = serializers.IntegerField()
    is_member = serializers.BooleanField()


class MemberSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="user_id")
    display_name = serializers.CharField(source="user.display_name")
    email = serializers.EmailField(source="user.email")
    avatar_url = serializers.CharField(source="user.avatar_url", allow_null=True)
    role = serializers.ChoiceField(Role.choices)
    joined_at = TimestampField(source="created_at")
    is_permanent = serializers.BooleanField(
        help_text="Whether the account is this member's personal one, where they stay an admin."
    )


class MemberPageSerializer(PageSerializer):
    results = MemberSerializer(many=True)


class MemberUpdateSerializer(CamelCaseSerializer):
    role = serializers.ChoiceField(Role.choices)


class TeamSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    account_id = serializers.UUIDField()
    name = serializers.CharField()
    member_ids = serializers.ListField(child=serializers.UUIDField())


class TeamPageSerializer(PageSerializer):
    results = TeamSerializer(many=True)


class PreviousTeamSerializer(CamelCaseSerializer):
    name = PreviousLineField(max_length=limits.TEAM_NAME)


class TeamRenameSerializer(CamelCaseSerializer):
    name = LineField(max_length=limits.TEAM_NAME)
    previous = PreviousTeamSerializer(required=False)


class TeamCreateSerializer(CamelCaseSerializer):
    name = LineField(max_length=limits.TEAM_NAME)
    id = serializers.UUIDField(required=False, source="team_id")


class TeamMembersAddSerializer(CamelCaseSerializer):
    user_ids = IdListField(max_length=limits.USER_IDS)


class UserQuerySerializer(CamelCaseSerializer):
    ids = CommaSeparatedIdsField(max_count=limits.USER_IDS)
