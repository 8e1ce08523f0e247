from django.urls import path

from threadwork.overview import views

urlpatterns = [
    path("me/overview", views.OverviewView.as_view()),
    path("me/overview/tasks", views.OverviewTaskListView.as_view()),
]
