from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.core.pagination import Page
from threadwork.sessions.selectors import list_people
from threadwork.sessions.serializers import PersonPageSerializer


class PeopleView(SignedInView):
    @extend_schema(operation_id="list_people", responses=PersonPageSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        people = list_people(user=self.user, session_id=session_id)
        return Response(PersonPageSerializer.serialize(Page(list(people))))
