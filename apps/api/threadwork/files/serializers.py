from typing import Any

from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.fields import (
    CounterField,
    LineField,
    PreviousLineField,
    TimestampField,
    UploadField,
)
from threadwork.core.pagination import LargePageQuerySerializer
from threadwork.core.rows import RowListField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.sessions.items import SyncedItemSerializer


class FolderSerializer(SyncedItemSerializer):
    parent_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    created_at = TimestampField()


class FileItemSerializer(SyncedItemSerializer):
    folder_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    mime = serializers.CharField()
    size_bytes = serializers.IntegerField()
    is_image = serializers.BooleanField()
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
    has_thumbnail = serializers.BooleanField()
    uploader_id = serializers.UUIDField()
    message_id = serializers.UUIDField(allow_null=True)
    created_at = TimestampField()


class FolderPageSerializer(PageSerializer):
    results = FolderSerializer(many=True)


class FileItemPageSerializer(PageSerializer):
    results = RowListField(child=FileItemSerializer())


class FileQuerySerializer(LargePageQuerySerializer):
    folder_id = serializers.UUIDField(required=False, help_text="Only this folder's own files.")


class FolderFieldsSerializer(CamelCaseSerializer):
    name = LineField(max_length=limits.FOLDER_NAME)
    parent_id = serializers.UUIDField(required=False, allow_null=True)


class PreviousFolderSerializer(CamelCaseSerializer):
    name = PreviousLineField(max_length=limits.FOLDER_NAME)


class FolderUpdateSerializer(FolderFieldsSerializer):
    previous = PreviousFolderSerializer(required=False)


class FolderCreateSerializer(FolderFieldsSerializer):
    id = serializers.UUIDField(required=False, source="folder_id")


class FolderDeleteQuerySerializer(CamelCaseSerializer):
    max_item_count = CounterField(
        required=False, help_text="409 if the folder holds more folders and files, at any depth."
    )


class PreviousFileSerializer(CamelCaseSerializer):
    name = PreviousLineField(max_length=limits.FILE_NAME)


class FileUpdateSerializer(CamelCaseSerializer):
    name = LineField(max_length=limits.FILE_NAME)
    folder_id = serializers.UUIDField(allow_null=True)
    previous = PreviousFileSerializer(required=False)


class FileUploadSerializer(CamelCaseSerializer):
    file = UploadField(max_bytes=limits.FILE_BYTES, source="content")
    id = serializers.UUIDField(required=False, source="file_id")
    name = LineField(
        max_length=limits.FILE_NAME, required=False, help_text="Overrides the part's file name."
    )
    folder_id = serializers.UUIDField(required=False, allow_null=True)
    reply_to_id = serializers.UUIDField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Without `name`, the part's file name is used and must pass the same checks."""
        if "name" not in attrs:
            try:
                attrs["name"] = self.fields["name"].run_validation(attrs["content"].name)
            except serializers.ValidationError as error:
                raise serializers.ValidationError({"name": error.detail}) from error
        return attrs
