from django.urls import path

from threadwork.overview import views

urlpatterns = [
    path("sessions", views.SessionListView.as_view()),
    path("users", views.UserListView.as_view()),
]
