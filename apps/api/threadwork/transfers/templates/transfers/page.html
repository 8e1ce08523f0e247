{% extends "transfers/base.html" %}
{% block title %}{{ chapter_title }} {{ number }} · {{ title }}{% endblock %}
{% block content %}
<small dir="auto">{{ title }}</small>
<h1>{{ chapter_title }}{% if previous_url or next_url %} <small>Page {{ number }}</small>{% endif %}</h1>
{% include "transfers/navigation.html" %}
{{ articles }}
{% include "transfers/navigation.html" %}
{% endblock %}
