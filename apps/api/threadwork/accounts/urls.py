from django.urls import path

from threadwork.accounts import account_views, avatar_views, membership_views, views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("accounts", account_views.AccountListView.as_view()),
    path("accounts/<uuid:account_id>", account_views.AccountView.as_view()),
    path("accounts/<uuid:account_id>/invite-code", account_views.InviteCodeView.as_view()),
    path("accounts/<uuid:account_id>/members", account_views.MemberListView.as_view()),
    path("accounts/<uuid:account_id>/teams", account_views.TeamListView.as_view()),
    path("accounts/join", membership_views.AccountJoinView.as_view()),
    path(
        "accounts/<uuid:account_id>/members/<uuid:user_id>", membership_views.MemberView.as_view()
    ),
    path("teams/<uuid:team_id>", membership_views.TeamView.as_view()),
    path("teams/<uuid:team_id>/members", membership_views.TeamMemberListView.as_view()),
    path("teams/<uuid:team_id>/members/<uuid:user_id>", membership_views.TeamMemberView.as_view()),
    path("me", views.MeView.as_view()),
    path("me/avatar", avatar_views.MyAvatarView.as_view()),
    path("users", views.UserListView.as_view()),
    path("users/<uuid:user_id>/avatar", avatar_views.AvatarView.as_view()),
]
