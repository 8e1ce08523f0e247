from threadwork.chat.models import MessageKind
from threadwork.checklists.deletion import restore_checklist
from threadwork.checklists.models import Checklist
from threadwork.checklists.selectors import load_items
from threadwork.checklists.serializers import ChecklistSerializer
from threadwork.sessions.items import ItemType, register_item_type

register_item_type(
    ItemType(
        queryset=Checklist.objects.prefetch_related("items"),
        serializer=ChecklistSerializer,
        rows=Checklist.objects.all(),
        load_relations=load_items,
        list_name="checklists",
        card_kind=MessageKind.CHECKLIST_CARD,
        restore_item=restore_checklist,
    )
)
