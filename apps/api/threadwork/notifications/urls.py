from django.urls import path

from threadwork.notifications import views

urlpatterns = [
    path("notifications/read", views.AllNotificationsReadView.as_view()),
    path("notifications/<uuid:notification_id>/read", views.NotificationReadView.as_view()),
    path("me/device", views.DeviceView.as_view()),
    path("notifications", views.FeedView.as_view()),
]
