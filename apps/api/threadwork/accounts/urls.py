from django.urls import path

from threadwork.accounts import account_views, views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("accounts", account_views.AccountListView.as_view()),
    path("accounts/<uuid:account_id>", account_views.AccountView.as_view()),
    path("accounts/<uuid:account_id>/invite-code", account_views.InviteCodeView.as_view()),
    path("accounts/<uuid:account_id>/members", account_views.MemberListView.as_view()),
    path("accounts/<uuid:account_id>/teams", account_views.TeamListView.as_view()),
]
