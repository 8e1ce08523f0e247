from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInViewSet
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.sessions.access import get_item
from threadwork.sessions.serializers import DeletionSerializer
from threadwork.tasks.models import Section
from threadwork.tasks.sections import create_section, delete_section, update_section
from threadwork.tasks.selectors import list_sections
from threadwork.tasks.serializers import (
    SectionCreateSerializer,
    SectionPageSerializer,
    SectionSerializer,
    SectionUpdateSerializer,
)


class SectionViewSet(SignedInViewSet):
    lookup_url_kwarg = "section_id"

    @extend_schema(operation_id="list_sections", responses=SectionPageSerializer)
    def list(self, request: Request, session_id: UUID) -> Response:
        page = list_sections(user=self.user, session_id=session_id)
        return Response(serialize_output(SectionPageSerializer, page))

    @extend_schema(
        operation_id="create_section",
        request=SectionCreateSerializer,
        responses={201: SectionSerializer},
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(SectionCreateSerializer, request.data)
        section = create_section(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(SectionSerializer, section), status=201)

    @extend_schema(operation_id="get_section", responses=SectionSerializer)
    def retrieve(self, request: Request, section_id: UUID) -> Response:
        section = get_item(self.user, Section.objects.all(), section_id)
        return Response(serialize_output(SectionSerializer, section))

    @extend_schema(
        operation_id="update_section", request=SectionUpdateSerializer, responses=SectionSerializer
    )
    def partial_update(self, request: Request, section_id: UUID) -> Response:
        fields = validate_input(SectionUpdateSerializer, request.data, partial=True)
        section = update_section(user=self.user, section_id=section_id, **fields)
        return Response(serialize_output(SectionSerializer, section))

    @extend_schema(operation_id="delete_section", responses={200: DeletionSerializer})
    def destroy(self, request: Request, section_id: UUID) -> Response:
        deletion = delete_section(user=self.user, section_id=section_id)
        return Response(serialize_output(DeletionSerializer, deletion))
