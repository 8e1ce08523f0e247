from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.core.pagination import MyWorkQuerySerializer
from threadwork.core.serializers import validate_input
from threadwork.sessions.access import get_item
from threadwork.sessions.serializers import DeletionSerializer
from threadwork.tasks.models import Section, Task
from threadwork.tasks.sections import create_section, delete_section, update_section
from threadwork.tasks.selectors import list_my_due_tasks, list_my_tasks, list_sections, list_tasks
from threadwork.tasks.serializers import (
    ApprovalDecisionSerializer,
    MyDueTaskQuerySerializer,
    SectionCreateSerializer,
    SectionPageSerializer,
    SectionSerializer,
    SectionUpdateSerializer,
    TaskCreateSerializer,
    TaskPageSerializer,
    TaskQuerySerializer,
    TaskSerializer,
    TaskUpdateSerializer,
)
from threadwork.tasks.services import create_task, decide_approval, delete_task, update_task


class TaskListView(SignedInView):
    @extend_schema(
        operation_id="list_tasks", parameters=[TaskQuerySerializer], responses=TaskPageSerializer
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(TaskQuerySerializer, request.query_params)
        page = list_tasks(user=self.user, session_id=session_id, **query)
        return Response(TaskPageSerializer(page).data)

    @extend_schema(
        operation_id="create_task", request=TaskCreateSerializer, responses={201: TaskSerializer}
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(TaskCreateSerializer, request.data)
        task = create_task(user=self.user, session_id=session_id, **fields)
        return Response(TaskSerializer(task).data, status=201)


class TaskView(SignedInView):
    @extend_schema(operation_id="get_task", responses=TaskSerializer)
    def get(self, request: Request, task_id: UUID) -> Response:
        return Response(TaskSerializer(get_item(self.user, Task.objects.all(), task_id)).data)

    @extend_schema(
        operation_id="update_task", request=TaskUpdateSerializer, responses=TaskSerializer
    )
    def patch(self, request: Request, task_id: UUID) -> Response:
        fields = validate_input(TaskUpdateSerializer, request.data, partial=True)
        task = update_task(user=self.user, task_id=task_id, **fields)
        return Response(TaskSerializer(task).data)

    @extend_schema(operation_id="delete_task", responses={200: DeletionSerializer})
    def delete(self, request: Request, task_id: UUID) -> Response:
        return Response(DeletionSerializer(delete_task(user=self.user, task_id=task_id)).data)


class TaskApprovalView(SignedInView):
    @extend_schema(
        operation_id="decide_approval", request=ApprovalDecisionSerializer, responses=TaskSerializer
    )
    def post(self, request: Request, task_id: UUID) -> Response:
        fields = validate_input(ApprovalDecisionSerializer, request.data)
        task = decide_approval(user=self.user, task_id=task_id, **fields)
        return Response(TaskSerializer(task).data)


class SectionListView(SignedInView):
    @extend_schema(operation_id="list_sections", responses=SectionPageSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        page = list_sections(user=self.user, session_id=session_id)
        return Response(SectionPageSerializer(page).data)

    @extend_schema(
        operation_id="create_section",
        request=SectionCreateSerializer,
        responses={201: SectionSerializer},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(SectionCreateSerializer, request.data)
        section = create_section(user=self.user, session_id=session_id, **fields)
        return Response(SectionSerializer(section).data, status=201)


class SectionView(SignedInView):
    @extend_schema(operation_id="get_section", responses=SectionSerializer)
    def get(self, request: Request, section_id: UUID) -> Response:
        section = get_item(self.user, Section.objects.all(), section_id)
        return Response(SectionSerializer(section).data)

    @extend_schema(
        operation_id="update_section", request=SectionUpdateSerializer, responses=SectionSerializer
    )
    def patch(self, request: Request, section_id: UUID) -> Response:
        fields = validate_input(SectionUpdateSerializer, request.data, partial=True)
        section = update_section(user=self.user, section_id=section_id, **fields)
        return Response(SectionSerializer(section).data)

    @extend_schema(operation_id="delete_section", responses={200: DeletionSerializer})
    def delete(self, request: Request, section_id: UUID) -> Response:
        deletion = delete_section(user=self.user, section_id=section_id)
        return Response(DeletionSerializer(deletion).data)


class MyTaskListView(SignedInView):
    @extend_schema(
        operation_id="list_my_tasks",
        parameters=[MyWorkQuerySerializer],
        responses=TaskPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = list_my_tasks(
            user=self.user, **validate_input(MyWorkQuerySerializer, request.query_params)
        )
        return Response(TaskPageSerializer(page).data)


class MyDueTaskListView(SignedInView):
    @extend_schema(
        operation_id="list_my_due_tasks",
        parameters=[MyDueTaskQuerySerializer],
        responses=TaskPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(MyDueTaskQuerySerializer, request.query_params)
        return Response(TaskPageSerializer(list_my_due_tasks(user=self.user, **query)).data)
