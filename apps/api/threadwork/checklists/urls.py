from django.urls import path

from threadwork.checklists import views

urlpatterns = [
    path("sessions/<uuid:session_id>/checklists", views.ChecklistListView.as_view()),
    path("checklists/<uuid:checklist_id>", views.ChecklistView.as_view()),
    path("checklists/<uuid:checklist_id>/items/<uuid:item_id>", views.ChecklistItemView.as_view()),
]
