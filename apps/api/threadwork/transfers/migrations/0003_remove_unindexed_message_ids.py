from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("transfers", "0002_import_unindexed_message_ids")]

    operations = [migrations.RemoveField(model_name="import", name="unindexed_message_ids")]
