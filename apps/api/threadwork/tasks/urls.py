from django.urls import path

from threadwork.core.routers import ResourceRouter
from threadwork.tasks.views import bulk, sections, tasks

session_router = ResourceRouter(parent="sessions/<uuid:session_id>/")
session_router.register("tasks", tasks.TaskViewSet, basename="task")
session_router.register("sections", sections.SectionViewSet, basename="section")

urlpatterns = [
    *session_router.urls,
    path("tasks/<uuid:task_id>/follow", tasks.TaskFollowView.as_view()),
    path("sessions/<uuid:session_id>/tasks/bulk", bulk.BulkCreateView.as_view()),
    path("tasks/bulk-update", bulk.BulkUpdateView.as_view()),
    path("tasks/bulk-move", bulk.BulkMoveView.as_view()),
    path("tasks/bulk-delete", bulk.BulkDeleteView.as_view()),
    path("tasks/bulk-restore", bulk.BulkRestoreView.as_view()),
    path("me/task-session", tasks.PersonalSessionView.as_view()),
    path("me/tasks", tasks.MyTaskListView.as_view()),
    path("me/calendar/tasks", tasks.MyDueTaskListView.as_view()),
]
