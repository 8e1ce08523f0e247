from django.urls import path

from threadwork.core.routers import ResourceRouter
from threadwork.sharing.views import access_requests, departures, grants

router = ResourceRouter()
router.register("access-requests", access_requests.AccessRequestViewSet, basename="access-request")

session_router = ResourceRouter(parent="sessions/<uuid:session_id>/")
session_router.register("grants", grants.GrantViewSet, basename="grant")
session_router.register(
    "access-requests",
    access_requests.SessionAccessRequestViewSet,
    basename="session-access-request",
)

urlpatterns = [
    *router.urls,
    *session_router.urls,
    path("sessions/<uuid:session_id>/departure", departures.DepartureView.as_view()),
    path("sessions/<uuid:session_id>/grant-targets", grants.GrantTargetListView.as_view()),
]
