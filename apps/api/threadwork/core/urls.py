from django.urls import path

from threadwork.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
