from django.urls import path

from threadwork.core.routers import ResourceRouter
from threadwork.events import views

session_router = ResourceRouter(parent="sessions/<uuid:session_id>/")
session_router.register("events", views.EventViewSet, basename="event")

urlpatterns = [*session_router.urls, path("me/calendar/events", views.MyEventListView.as_view())]
