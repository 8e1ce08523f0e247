{% extends "transfers/base.html" %}
{% block title %}{{ chapter_title }} {{ number }} · {{ title }}{% endblock %}
{% block content %}
<small dir="auto">{{ title }}</small>
<h1>{{ chapter_title }}{% if previous_url or next_url %} <small>Page {{ number }}</small>{% endif %}</h1>
{% include "transfers/navigation.html" %}
{% for entry in entries %}<article><b>{{ entry.title }}</b> <small>{{ entry.details }}</small>
{% if entry.quote %}<blockquote>{{ entry.quote }}</blockquote>{% endif %}
{% if entry.text %}<p>{{ entry.text }}</p>{% endif %}
{% if entry.file_url %}<p><a href="../{{ entry.file_url }}">{{ entry.file_name }}</a></p>{% endif %}
{% if entry.items %}<ul>{% for text, done in entry.items %}<li>{{ done|yesno:"☑,☐" }} <bdi>{{ text }}</bdi></li>{% endfor %}</ul>{% endif %}
</article>{% endfor %}
{% include "transfers/navigation.html" %}
{% endblock %}
