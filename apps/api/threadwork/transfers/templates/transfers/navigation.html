<nav>
  <a href="../index.html">Contents</a>
  {% if previous_url %}<a href="{{ previous_url }}" rel="prev">Previous page</a>{% endif %}
  {% if next_url %}<a href="{{ next_url }}" rel="next">Next page</a>{% endif %}
</nav>
