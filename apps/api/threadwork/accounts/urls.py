from django.urls import path

from threadwork.accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("accounts", views.AccountListView.as_view()),
]
