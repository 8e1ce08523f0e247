from django.urls import path

from threadwork.chat import views
from threadwork.core.routers import ResourceRouter

session_router = ResourceRouter(parent="sessions/<uuid:session_id>/")
session_router.register("messages", views.MessageViewSet, basename="message")

urlpatterns = [
    *session_router.urls,
    path("sessions/<uuid:session_id>/cancellations", views.CancellationView.as_view()),
    path("sessions/<uuid:session_id>/mentions", views.MentionListView.as_view()),
    path("sessions/<uuid:session_id>/pins", views.PinListView.as_view()),
    path("sessions/<uuid:session_id>/read", views.ReadMarkerView.as_view()),
    path("sessions/<uuid:session_id>/unread", views.UnreadView.as_view()),
]
