from django.urls import path

from threadwork.core.routers import ResourceRouter
from threadwork.transfers.views import exports, imports

router = ResourceRouter()
router.register("imports", imports.ImportViewSet, basename="import")

urlpatterns = [
    path("imports", imports.NewSessionImportView.as_view()),
    path("sessions/<uuid:session_id>/imports", imports.SessionImportView.as_view()),
    path("sessions/<uuid:session_id>/export", exports.SessionExportView.as_view()),
    path("me/export", exports.MyExportView.as_view()),
    *router.urls,
]
