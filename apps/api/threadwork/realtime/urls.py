from django.urls import path

from threadwork.realtime import views

urlpatterns = [
    path("sessions/<uuid:session_id>/changes", views.ChangesView.as_view()),
    path("sync", views.SyncView.as_view()),
]
