import pytest
from rest_framework import serializers

from threadwork.core.serializers import CamelCaseSerializer, validate_input


class ProfileSerializer(CamelCaseSerializer):
    display_name = serializers.CharField()
    invite_code = serializers.CharField(write_only=True, required=False)
    push_prefs = serializers.DictField(required=False)


class ViewerSerializer(CamelCaseSerializer):
    is_viewer = serializers.SerializerMethodField()

    def get_is_viewer(self, user):
        return user["id"] == self.context["viewer_id"]


def test_output_has_camel_case_keys():
    assert ProfileSerializer({"display_name": "Ana"}).data == {"displayName": "Ana"}


def test_output_omits_write_only_fields():
    profile = {"display_name": "Ana", "invite_code": "ABCD2345"}

    assert "inviteCode" not in ProfileSerializer(profile).data


def test_output_keeps_the_keys_of_a_dict_field():
    profile = {"display_name": "Ana", "push_prefs": {"due_soon": True}}

    assert ProfileSerializer(profile).data["pushPrefs"] == {"due_soon": True}


def test_method_field_has_a_snake_case_method_that_reads_the_context():
    assert ViewerSerializer({"id": 1}, context={"viewer_id": 1}).data == {"isViewer": True}


def test_validated_input_has_snake_case_keys():
    assert validate_input(ProfileSerializer, {"displayName": "Ana"}) == {"display_name": "Ana"}


def test_validation_error_has_camel_case_keys():
    with pytest.raises(serializers.ValidationError) as error_info:
        validate_input(ProfileSerializer, {})

    assert list(error_info.value.detail) == ["displayName"]


def test_field_validator_has_a_snake_case_name():
    class UppercaseSerializer(ProfileSerializer):
        def validate_display_name(self, display_name):
            return display_name.upper()

    assert validate_input(UppercaseSerializer, {"displayName": "Ana"}) == {"display_name": "ANA"}
