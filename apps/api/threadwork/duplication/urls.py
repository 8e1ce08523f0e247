from django.urls import path

from threadwork.duplication.views import SessionDuplicateView

urlpatterns = [path("sessions/<uuid:session_id>/duplicate", SessionDuplicateView.as_view())]
