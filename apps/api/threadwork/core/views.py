from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from threadwork.core.connections import release_connection
from threadwork.core.health import RedisStatus, StorageStatus, get_redis_status, get_storage_status
from threadwork.core.serializers import CamelCaseSerializer, serialize_output


class PublicView(APIView):
    # Without authentication, an expired token in the request is ignored.
    authentication_classes = ()
    permission_classes: tuple[type[BasePermission], ...] = ()


class HealthSerializer(CamelCaseSerializer):
    service = serializers.CharField(help_text='Always "threadwork".')
    status = serializers.CharField(help_text='Always "ok".')
    redis = serializers.ChoiceField(RedisStatus.choices)
    storage = serializers.ChoiceField(StorageStatus.choices)


class HealthView(PublicView):
    @extend_schema(operation_id="get_health", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        connection.ensure_connection()
        release_connection()
        health = {
            "service": "threadwork",
            "status": "ok",
            "redis": get_redis_status(),
            "storage": get_storage_status(),
        }
        return Response(serialize_output(HealthSerializer, health))
