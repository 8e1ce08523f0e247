from threadwork.chat.models import Message
from threadwork.chat.serializers import MessageSerializer
from threadwork.sessions.items import ItemType, register_item_type

register_item_type(
    ItemType(
        queryset=Message.objects.select_related("reply_to"),
        serializer=MessageSerializer,
        list_name="messages",
    )
)
