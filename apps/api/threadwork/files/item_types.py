from threadwork.chat.models import MessageKind
from threadwork.files.deletion import restore_file
from threadwork.files.folder_deletion import restore_folder
from threadwork.files.models import FileItem, Folder
from threadwork.files.selectors import select_file_rows
from threadwork.files.serializers import FileItemSerializer, FolderSerializer
from threadwork.sessions.items import ItemType, register_item_type

register_item_type(
    ItemType(
        queryset=Folder.objects.all(),
        serializer=FolderSerializer,
        list_name="folders",
        restore_item=restore_folder,
    )
)
register_item_type(
    ItemType(
        queryset=FileItem.objects.all(),
        serializer=FileItemSerializer,
        rows=select_file_rows(FileItem.objects.all()),
        list_name="files",
        card_kind=MessageKind.FILE,
        restore_item=restore_file,
    )
)
