from django.urls import path

from threadwork.overview import my_work_views, views

urlpatterns = [
    path("sessions", views.SessionListView.as_view()),
    path("users", views.UserListView.as_view()),
    path("me/tasks", my_work_views.MyTaskListView.as_view()),
    path("me/calendar/tasks", my_work_views.MyDueTaskListView.as_view()),
    path("me/calendar/events", my_work_views.MyEventListView.as_view()),
]
