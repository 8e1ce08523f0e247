from django.urls import path

from threadwork.sessions import views

urlpatterns = [
    path("sessions/<uuid:session_id>/people", views.PeopleView.as_view()),
    path("accounts/<uuid:account_id>/labels", views.LabelListView.as_view()),
    path("labels/<uuid:label_id>", views.LabelView.as_view()),
]
