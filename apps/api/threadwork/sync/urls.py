from django.urls import path

from threadwork.sync import upload_views, views

urlpatterns = [
    path("sessions/<uuid:session_id>/files", upload_views.FileListView.as_view()),
    path("sessions/<uuid:session_id>/messages", views.MessageListView.as_view()),
    path("sessions/<uuid:session_id>/mentions", views.MentionListView.as_view()),
    path("sessions/<uuid:session_id>/pins", views.PinListView.as_view()),
    path("sessions/<uuid:session_id>/changes", views.ChangesView.as_view()),
    path("messages/<uuid:message_id>", views.MessageView.as_view()),
    path("messages/<uuid:message_id>/replies", views.ReplyListView.as_view()),
]
