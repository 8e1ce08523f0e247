from django.urls import path

from threadwork.links import views

urlpatterns = [path("s/<path:session_id>", views.show_link_page)]
