from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("core", "0001_initial"), ("work_sessions", "0004_copy_retired_ids")]

    operations = [migrations.DeleteModel(name="RetiredId")]
