from threadwork.chat.models import MessageKind
from threadwork.files.models import FileItem, Folder
from threadwork.files.serializers import FileItemSerializer, FolderSerializer
from threadwork.sessions.items import ItemType, register_item_type

register_item_type(
    ItemType(queryset=Folder.objects.all(), serializer=FolderSerializer, list_name="folders")
)
register_item_type(
    ItemType(
        queryset=FileItem.objects.all(),
        serializer=FileItemSerializer,
        list_name="files",
        card_kind=MessageKind.FILE,
    )
)
