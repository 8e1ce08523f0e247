from django.urls import path

from threadwork.chat import views

urlpatterns = [
    path("sessions/<uuid:session_id>/read", views.ReadMarkerView.as_view()),
    path("messages/<uuid:message_id>/reactions/<str:emoji>", views.ReactionView.as_view()),
    path("messages/<uuid:message_id>/pin", views.PinView.as_view()),
    path("sessions/<uuid:session_id>/messages", views.MessageListView.as_view()),
    path("sessions/<uuid:session_id>/mentions", views.MentionListView.as_view()),
    path("sessions/<uuid:session_id>/pins", views.PinListView.as_view()),
    path("messages/<uuid:message_id>", views.MessageView.as_view()),
    path("messages/<uuid:message_id>/replies", views.ReplyListView.as_view()),
]
