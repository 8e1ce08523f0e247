from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("chat", "0006_mentions_everyone")]

    operations = [
        migrations.AlterField(model_name="message", name="sequence", field=models.IntegerField())
    ]
