from django.urls import path

from threadwork.sessions import views

urlpatterns = [path("sessions/<uuid:session_id>/people", views.PeopleView.as_view())]
