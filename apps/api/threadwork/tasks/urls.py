from django.urls import path

from threadwork.tasks import views

urlpatterns = [
    path("sessions/<uuid:session_id>/tasks", views.TaskListView.as_view()),
    path("tasks/<uuid:task_id>", views.TaskView.as_view()),
    path("tasks/<uuid:task_id>/approval", views.TaskApprovalView.as_view()),
    path("sessions/<uuid:session_id>/sections", views.SectionListView.as_view()),
    path("sections/<uuid:section_id>", views.SectionView.as_view()),
    path("me/tasks", views.MyTaskListView.as_view()),
    path("me/calendar/tasks", views.MyDueTaskListView.as_view()),
]
