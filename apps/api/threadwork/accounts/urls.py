from django.urls import path

from threadwork.accounts.views import accounts, auth, teams, users
from threadwork.core.routers import ResourceRouter

router = ResourceRouter()
router.register("accounts", accounts.AccountViewSet, basename="account")
router.register("accounts/<uuid:account_id>/members", accounts.MemberViewSet, basename="member")
router.register("me/sign-ins", auth.ActiveSignInViewSet, basename="sign-in")

account_router = ResourceRouter(parent="accounts/<uuid:account_id>/")
account_router.register("teams", teams.TeamViewSet, basename="team")

urlpatterns = [
    *router.urls,
    *account_router.urls,
    path("auth/code", auth.SignInCodeView.as_view()),
    path("auth/signin", auth.SignInView.as_view()),
    path("auth/signout", auth.SignOutView.as_view()),
    path("me", users.MeView.as_view()),
    path("me/avatar", users.MyAvatarView.as_view()),
    path("users", users.UserListView.as_view()),
    path("users/<uuid:user_id>/avatar", users.AvatarView.as_view()),
]
