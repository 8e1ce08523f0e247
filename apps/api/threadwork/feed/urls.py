from django.urls import path

from threadwork.feed import views

urlpatterns = [path("notifications", views.FeedView.as_view())]
