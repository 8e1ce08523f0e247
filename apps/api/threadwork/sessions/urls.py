from django.urls import path

from threadwork.sessions import link_views, views

urlpatterns = [
    path("sessions/<uuid:session_id>/people", views.PeopleView.as_view()),
    path("accounts/<uuid:account_id>/labels", views.LabelListView.as_view()),
    path("labels/<uuid:label_id>", views.LabelView.as_view()),
    path("sessions", views.SessionListView.as_view()),
    path("sessions/<uuid:session_id>", views.SessionView.as_view()),
    path("s/<path:session_id>", link_views.show_link_page),
]
