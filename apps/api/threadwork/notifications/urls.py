from django.urls import path

from threadwork.core.routers import ResourceRouter
from threadwork.notifications import views

router = ResourceRouter()
router.register("notifications", views.NotificationViewSet, basename="notification")

urlpatterns = [
    *router.urls,
    path("me/device", views.DeviceView.as_view()),
    path("me/reminders", views.ReminderListView.as_view()),
    path("sessions/<uuid:session_id>/preferences", views.SessionPreferencesView.as_view()),
]
