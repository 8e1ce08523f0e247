from threadwork.chat.models import MessageKind
from threadwork.core.rows import select_rows
from threadwork.sessions.items import ItemType, register_item_type
from threadwork.tasks.deletion import restore_task
from threadwork.tasks.models import Section, Task
from threadwork.tasks.serializers import SectionSerializer, TaskSerializer

register_item_type(
    ItemType(
        queryset=Task.objects.all(),
        serializer=TaskSerializer,
        rows=select_rows(Task.objects.all(), TaskSerializer),
        list_name="tasks",
        card_kind=MessageKind.TASK_CARD,
        restore_item=restore_task,
    )
)
register_item_type(
    ItemType(queryset=Section.objects.all(), serializer=SectionSerializer, list_name="sections")
)
