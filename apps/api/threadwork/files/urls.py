from django.urls import path

from threadwork.core.routers import ResourceRouter
from threadwork.files.views import files, folders

session_router = ResourceRouter(parent="sessions/<uuid:session_id>/")
session_router.register("folders", folders.FolderViewSet, basename="folder")
session_router.register("files", files.SessionFileViewSet, basename="session-file")
session_router.register("files", files.FileViewSet, basename="file")

urlpatterns = [
    *session_router.urls,
    path("sessions/<uuid:session_id>/media", files.MediaListView.as_view()),
]
