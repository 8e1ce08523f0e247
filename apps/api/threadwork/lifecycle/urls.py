from django.urls import path

from threadwork.lifecycle import session_views, views

urlpatterns = [
    path("me", views.MeView.as_view()),
    path("sessions/<uuid:session_id>", session_views.SessionView.as_view()),
]
