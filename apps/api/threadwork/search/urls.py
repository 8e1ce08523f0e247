from django.urls import path

from threadwork.search import views

urlpatterns = [path("search", views.SearchView.as_view())]
