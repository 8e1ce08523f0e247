from django.urls import path

from threadwork.lifecycle import avatar_views, session_views, views

urlpatterns = [
    path("me/avatar", avatar_views.MyAvatarView.as_view()),
    path("users/<uuid:user_id>/avatar", avatar_views.AvatarView.as_view()),
    path("me", views.MeView.as_view()),
    path("sessions/<uuid:session_id>", session_views.SessionView.as_view()),
]
