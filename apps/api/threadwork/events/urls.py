from django.urls import path

from threadwork.events import views

urlpatterns = [
    path("sessions/<uuid:session_id>/events", views.EventListView.as_view()),
    path("events/<uuid:event_id>", views.EventView.as_view()),
    path("me/calendar/events", views.MyEventListView.as_view()),
]
