from rest_framework import serializers

from threadwork.sessions.serializers import SyncedItemSerializer


class FolderSerializer(SyncedItemSerializer):
    parent_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    created_at = serializers.DateTimeField()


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
    created_at = serializers.DateTimeField()
