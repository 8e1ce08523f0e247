from django.urls import path

from threadwork.sharing import views

urlpatterns = [
    path("sessions/<uuid:session_id>/grants", views.GrantListView.as_view()),
    path("accounts/join", views.AccountJoinView.as_view()),
]
