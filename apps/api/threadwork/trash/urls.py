from threadwork.core.routers import ResourceRouter
from threadwork.trash import views

router = ResourceRouter()
router.register("trash", views.TrashViewSet, basename="trash")

urlpatterns = router.urls
