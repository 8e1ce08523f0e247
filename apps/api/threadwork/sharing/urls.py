from django.urls import path

from threadwork.sharing import access_request_views, grant_views

urlpatterns = [
    path("sessions/<uuid:session_id>/grants", grant_views.GrantListView.as_view()),
    path("sessions/<uuid:session_id>/grant-targets", grant_views.GrantTargetListView.as_view()),
    path("grants/<uuid:grant_id>", grant_views.GrantView.as_view()),
    path(
        "sessions/<uuid:session_id>/access-requests",
        access_request_views.SessionRequestListView.as_view(),
    ),
    path(
        "sessions/<uuid:session_id>/access-requests/mine",
        access_request_views.OwnRequestView.as_view(),
    ),
    path("access-requests", access_request_views.PendingRequestListView.as_view()),
    path("access-requests/<uuid:request_id>", access_request_views.RequestView.as_view()),
]
