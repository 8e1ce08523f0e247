from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.activity.selectors import list_activity
from threadwork.activity.serializers import ActivityPageSerializer
from threadwork.chat.message_pages import list_discussion
from threadwork.chat.serializers import MessagePageSerializer
from threadwork.core.pagination import LargePageQuerySerializer, PageQuerySerializer
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.files.selectors import list_attachments
from threadwork.files.serializers import FileItemPageSerializer
from threadwork.sessions.access import get_item
from threadwork.sessions.serializers import DeletionSerializer, SessionSerializer
from threadwork.sessions.summaries import render_session
from threadwork.tasks.bulk_serializers import TaskChangesSerializer, TaskDuplicateSerializer
from threadwork.tasks.deletion import delete_task
from threadwork.tasks.followers import is_following_task, set_following
from threadwork.tasks.models import Task
from threadwork.tasks.personal_sessions import get_or_create_personal_session
from threadwork.tasks.selectors import list_my_due_tasks, list_my_tasks, list_tasks
from threadwork.tasks.serializers import (
    ApprovalDecisionSerializer,
    FollowStateSerializer,
    MyDueTaskQuerySerializer,
    TaskCreateSerializer,
    TaskPageSerializer,
    TaskQuerySerializer,
    TaskSerializer,
    TaskUpdateSerializer,
)
from threadwork.tasks.services import create_task, decide_approval, duplicate_task, update_task


class TaskViewSet(SignedInViewSet):
    lookup_url_kwarg = "task_id"

    @extend_schema(
        operation_id="list_tasks", parameters=[TaskQuerySerializer], responses=TaskPageSerializer
    )
    def list(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(TaskQuerySerializer, request.query_params)
        page = list_tasks(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(TaskPageSerializer, page))

    @extend_schema(
        operation_id="create_task", request=TaskCreateSerializer, responses={201: TaskSerializer}
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(TaskCreateSerializer, request.data)
        task = create_task(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(TaskSerializer, task), status=201)

    @extend_schema(operation_id="get_task", responses=TaskSerializer)
    def retrieve(self, request: Request, task_id: UUID) -> Response:
        return Response(
            serialize_output(TaskSerializer, get_item(self.user, Task.objects.all(), task_id))
        )

    @extend_schema(
        operation_id="update_task", request=TaskUpdateSerializer, responses=TaskSerializer
    )
    def partial_update(self, request: Request, task_id: UUID) -> Response:
        fields = validate_input(TaskUpdateSerializer, request.data, partial=True)
        task = update_task(user=self.user, task_id=task_id, **fields)
        return Response(serialize_output(TaskSerializer, task))

    @extend_schema(operation_id="delete_task", responses={200: DeletionSerializer})
    def destroy(self, request: Request, task_id: UUID) -> Response:
        return Response(
            serialize_output(DeletionSerializer, delete_task(user=self.user, task_id=task_id))
        )

    @extend_schema(
        operation_id="duplicate_task",
        request=TaskDuplicateSerializer,
        responses={201: TaskChangesSerializer},
    )
    @action(detail=True, methods=["post"], url_path="duplicate")
    def duplicate_task(self, request: Request, task_id: UUID) -> Response:
        fields = validate_input(TaskDuplicateSerializer, request.data)
        changes = duplicate_task(user=self.user, task_id=task_id, **fields)
        return Response(serialize_output(TaskChangesSerializer, changes), status=201)

    @extend_schema(
        operation_id="decide_approval", request=ApprovalDecisionSerializer, responses=TaskSerializer
    )
    @action(detail=True, methods=["post"], url_path="approval")
    def decide_approval(self, request: Request, task_id: UUID) -> Response:
        fields = validate_input(ApprovalDecisionSerializer, request.data)
        task = decide_approval(user=self.user, task_id=task_id, **fields)
        return Response(serialize_output(TaskSerializer, task))

    @extend_schema(
        operation_id="list_task_activity",
        parameters=[PageQuerySerializer],
        responses=ActivityPageSerializer,
    )
    @action(detail=True, url_path="activity")
    def list_task_activity(self, request: Request, task_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_activity(user=self.user, model=Task, item_id=task_id, **query)
        return Response(serialize_output(ActivityPageSerializer, page))

    @extend_schema(
        operation_id="list_discussion",
        parameters=[PageQuerySerializer],
        responses=MessagePageSerializer,
    )
    @action(detail=True, url_path="discussion")
    def list_discussion(self, request: Request, task_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_discussion(user=self.user, task_id=task_id, **query)
        return Response(serialize_output(MessagePageSerializer, page))

    @extend_schema(
        operation_id="list_attachments",
        parameters=[PageQuerySerializer],
        responses=FileItemPageSerializer,
    )
    @action(detail=True, url_path="attachments")
    def list_attachments(self, request: Request, task_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_attachments(user=self.user, task_id=task_id, **query)
        return Response(serialize_output(FileItemPageSerializer, page))


class TaskFollowView(SignedInView):
    @extend_schema(operation_id="get_follow_state", responses=FollowStateSerializer)
    def get(self, request: Request, task_id: UUID) -> Response:
        is_following = is_following_task(user=self.user, task_id=task_id)
        return Response(serialize_output(FollowStateSerializer, {"is_following": is_following}))

    @extend_schema(operation_id="follow_task", request=None, responses={204: None})
    def put(self, request: Request, task_id: UUID) -> Response:
        set_following(user=self.user, task_id=task_id, is_following=True)
        return Response(status=204)

    @extend_schema(operation_id="unfollow_task", responses={204: None})
    def delete(self, request: Request, task_id: UUID) -> Response:
        set_following(user=self.user, task_id=task_id, is_following=False)
        return Response(status=204)


class MyTaskListView(SignedInView):
    @extend_schema(
        operation_id="list_my_tasks",
        parameters=[LargePageQuerySerializer],
        responses=TaskPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = list_my_tasks(
            user=self.user, **validate_input(LargePageQuerySerializer, request.query_params)
        )
        return Response(serialize_output(TaskPageSerializer, page))


class MyDueTaskListView(SignedInView):
    @extend_schema(
        operation_id="list_my_due_tasks",
        parameters=[MyDueTaskQuerySerializer],
        responses=TaskPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(MyDueTaskQuerySerializer, request.query_params)
        return Response(
            serialize_output(TaskPageSerializer, list_my_due_tasks(user=self.user, **query))
        )


class PersonalSessionView(SignedInView):
    @extend_schema(operation_id="open_task_session", request=None, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        session = get_or_create_personal_session(user=self.user)
        return Response(render_session(user=self.user, session_id=session.id))
