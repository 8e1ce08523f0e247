from django.urls import path

from threadwork.checklists import views
from threadwork.core.routers import ResourceRouter

session_router = ResourceRouter(parent="sessions/<uuid:session_id>/")
session_router.register("checklists", views.ChecklistViewSet, basename="checklist")

urlpatterns = [
    *session_router.urls,
    path("tasks/<uuid:task_id>/subtasks", views.SubtasksView.as_view()),
]
