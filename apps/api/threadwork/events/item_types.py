from threadwork.chat.models import MessageKind
from threadwork.core.rows import select_rows
from threadwork.events.deletion import restore_event
from threadwork.events.models import Event
from threadwork.events.serializers import EventSerializer
from threadwork.sessions.items import ItemType, register_item_type

register_item_type(
    ItemType(
        queryset=Event.objects.all(),
        serializer=EventSerializer,
        rows=select_rows(Event.objects.all(), EventSerializer),
        list_name="events",
        card_kind=MessageKind.EVENT_CARD,
        restore_item=restore_event,
    )
)
