from django.urls import path

from threadwork.core.routers import ResourceRouter
from threadwork.invitations.views import invitations, link_pages

router = ResourceRouter()
router.register("invitations", invitations.InvitationViewSet, basename="invitation")
router.register(
    "accounts/<uuid:account_id>/invitations",
    invitations.AccountInvitationViewSet,
    basename="account-invitation",
)
router.register(
    "sessions/<uuid:session_id>/invitations",
    invitations.SessionInvitationViewSet,
    basename="session-invitation",
)

urlpatterns = [
    *router.urls,
    path("me/invitations", invitations.MyInvitationListView.as_view()),
    path("i/<path:invitation_id>", link_pages.show_invitation_page),
    path("join", link_pages.show_join_page),
]
