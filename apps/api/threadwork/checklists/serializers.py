from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.fields import IdListField, LineField, PreviousLineField, TimestampField
from threadwork.core.rows import RowListField, StringIdField
from threadwork.core.serializers import CamelCaseSerializer, PageSerializer
from threadwork.sessions.items import SyncedItemSerializer


class ChecklistItemSerializer(CamelCaseSerializer):
    id = StringIdField()
    text = serializers.CharField()
    done = serializers.BooleanField()
    order = serializers.IntegerField()


class ChecklistSerializer(SyncedItemSerializer):
    title = serializers.CharField()
    # Load lists with prefetch_related("items").
    items = RowListField(child=ChecklistItemSerializer(), source="ordered_items")
    creator_id = serializers.UUIDField()
    task_id = serializers.UUIDField(allow_null=True, help_text="Set for a task's subtasks.")
    message_id = serializers.UUIDField(help_text="For subtasks, the card of their task.")
    created_at = TimestampField()


class ChecklistPageSerializer(PageSerializer):
    results = RowListField(child=ChecklistSerializer())


class PreviousChecklistItemSerializer(CamelCaseSerializer):
    text = PreviousLineField(max_length=limits.CHECKLIST_ITEM_TEXT)


class DeletedChecklistItemSerializer(PreviousChecklistItemSerializer):
    id = serializers.UUIDField()


class PreviousSubtasksSerializer(CamelCaseSerializer):
    deleted_items = serializers.ListField(
        child=DeletedChecklistItemSerializer(),
        max_length=limits.CHECKLIST_ITEMS,
        required=False,
        help_text="The text that the editor saw for each of `deletedItemIds`.",
    )


class PreviousChecklistSerializer(PreviousSubtasksSerializer):
    title = PreviousLineField(max_length=limits.CHECKLIST_TITLE)


class ChecklistItemMoveSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    after_id = serializers.UUIDField(allow_null=True, help_text="Null moves the item to the top.")


class ChecklistItemInputSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False)
    text = LineField(max_length=limits.CHECKLIST_ITEM_TEXT)
    done = serializers.BooleanField(required=False)
    previous = PreviousChecklistItemSerializer(required=False)


class ItemListField(serializers.ListField):
    child = ChecklistItemInputSerializer()
    default_error_messages = {"max_length": "A checklist holds at most {max_length} items."}


class ChecklistCreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, source="checklist_id")
    title = LineField(max_length=limits.CHECKLIST_TITLE)
    items = ItemListField(max_length=limits.CHECKLIST_ITEMS, required=False)


class SubtasksUpdateSerializer(CamelCaseSerializer):
    items = ItemListField(
        max_length=limits.CHECKLIST_ITEMS,
        required=False,
        help_text="Items to add or change. Items that are not listed are kept.",
    )
    deleted_item_ids = IdListField(max_length=limits.CHECKLIST_ITEMS, required=False)
    item_order = IdListField(
        max_length=limits.CHECKLIST_ITEMS,
        required=False,
        help_text="Item ids in their new order. Items that are not listed follow them.",
    )
    item_moves = serializers.ListField(
        child=ChecklistItemMoveSerializer(),
        max_length=limits.CHECKLIST_ITEMS,
        required=False,
        help_text="Applied last, in order. Each changes the position of one item.",
    )
    previous = PreviousSubtasksSerializer(required=False)


class ChecklistUpdateSerializer(SubtasksUpdateSerializer):
    title = LineField(max_length=limits.CHECKLIST_TITLE, required=False)
    previous = PreviousChecklistSerializer(required=False)


class ChecklistItemUpdateSerializer(CamelCaseSerializer):
    done = serializers.BooleanField()
