from django.urls import include, path

urlpatterns = [
    path("", include("threadwork.realtime.urls")),
    path("", include("threadwork.core.urls")),
    path("", include("threadwork.accounts.urls")),
    path("", include("threadwork.sessions.urls")),
    path("", include("threadwork.notifications.urls")),
    path("", include("threadwork.chat.urls")),
    path("", include("threadwork.tasks.urls")),
    path("", include("threadwork.events.urls")),
    path("", include("threadwork.checklists.urls")),
    path("", include("threadwork.files.urls")),
    path("", include("threadwork.search.urls")),
    path("", include("threadwork.sharing.urls")),
    path("", include("threadwork.invitations.urls")),
    path("", include("threadwork.trash.urls")),
    path("", include("threadwork.transfers.urls")),
    path("", include("threadwork.calendar_feed.urls")),
    path("", include("threadwork.duplication.urls")),
    path("", include("threadwork.overview.urls")),
]

handler400 = "threadwork.core.error_handling.handle_bad_request"
handler404 = "threadwork.core.error_handling.handle_unknown_route"
handler500 = "threadwork.core.error_handling.handle_server_error"
