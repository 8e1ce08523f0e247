from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/signin", views.DevSignInView.as_view()),
    path("dev/users", views.DevUserListView.as_view()),
]
