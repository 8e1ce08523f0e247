{% extends "transfers/base.html" %}
{% block content %}
<h1 dir="auto">{{ title }}</h1>
<p>{{ description }}</p>
{% if missing_file_count %}
<p><strong>{{ missing_file_count }} file{{ missing_file_count|pluralize:" was,s were" }} missing on the server, and {{ missing_file_count|pluralize:"is,are" }} listed by name only.</strong></p>
{% endif %}
{% for chapter in chapters %}
<h2>{{ chapter.title }} <small>{{ chapter.entry_count|floatformat:"0g" }}</small></h2>
<ol>
  {% for path, label in chapter.links %}<li><a href="{{ path }}">{{ label }}</a></li>
  {% endfor %}
</ol>
{% empty %}
<h2>Nothing here yet</h2>
{% endfor %}
<p><small><br />If a link doesn't open, extract the whole ZIP file first. The “data” folder holds the same content as JSON.</small></p>
{% endblock %}
