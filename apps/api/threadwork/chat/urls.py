from django.urls import path

from threadwork.chat import views

urlpatterns = [path("sessions/<uuid:session_id>/read", views.ReadMarkerView.as_view())]
