from django.urls import path

from threadwork.lifecycle import views

urlpatterns = [
    path("me", views.MeView.as_view()),
    path("sessions/<uuid:session_id>", views.SessionView.as_view()),
]
