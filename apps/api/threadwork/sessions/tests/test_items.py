from django.apps import apps

from threadwork.sessions.items import list_item_types
from threadwork.sessions.models import SyncedItem


def test_every_synced_model_is_registered():
    synced_models = {model for model in apps.get_models() if issubclass(model, SyncedItem)}

    assert {item_type.model for item_type in list_item_types()} == synced_models
