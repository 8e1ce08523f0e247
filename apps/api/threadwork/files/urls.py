from django.urls import path

from threadwork.files import views

urlpatterns = [
    path("sessions/<uuid:session_id>/folders", views.FolderListView.as_view()),
    path("sessions/<uuid:session_id>/media", views.MediaListView.as_view()),
    path("folders/<uuid:folder_id>", views.FolderView.as_view()),
    path("files/<uuid:file_id>", views.FileView.as_view()),
    path("files/<uuid:file_id>/metadata", views.FileMetadataView.as_view()),
    path("files/<uuid:file_id>/thumbnail", views.ThumbnailView.as_view()),
    path("sessions/<uuid:session_id>/files", views.FileListView.as_view()),
]
