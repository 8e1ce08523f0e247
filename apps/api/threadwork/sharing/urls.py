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
    path("sessions/<uuid:session_id>/departure", departures.SessionDepartureView.as_view()),
    path("sessions/<uuid:session_id>/transfer", departures.SessionTransferView.as_view()),
    path(
        "accounts/<uuid:account_id>/members/<uuid:user_id>/departure",
        departures.MemberDepartureView.as_view(),
    ),
    path("me/departure", departures.UserDepartureView.as_view()),
    path("sessions/<uuid:session_id>/grant-targets", grants.GrantTargetListView.as_view()),
]
