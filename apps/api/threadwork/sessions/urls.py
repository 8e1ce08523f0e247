from django.urls import path

from threadwork.core.routers import ResourceRouter
from threadwork.sessions.views import direct_sessions, labels, link_page, sessions

router = ResourceRouter()
router.register("sessions", sessions.SessionViewSet, basename="session")

account_router = ResourceRouter(parent="accounts/<uuid:account_id>/")
account_router.register("labels", labels.LabelViewSet, basename="label")

urlpatterns = [
    *router.urls,
    *account_router.urls,
    path("direct-sessions", direct_sessions.DirectSessionView.as_view()),
    path("s/<path:session_id>", link_page.show_link_page),
]
