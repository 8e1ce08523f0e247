<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
    <title>{% block title %}{{ title }}{% endblock %}</title>
    <style>
      :root { color-scheme: light dark; --text: #111827; --muted: #4b5563; --border: #e5e7eb; --link: #1264a3; --ground: #ffffff; }
      @media (prefers-color-scheme: dark) {
        :root { --text: #f3f4f6; --muted: #9ca3af; --border: #374151; --link: #6cb4ee; --ground: #111827; }
      }
      body { max-width: 46rem; margin: 0 auto; padding: 24px 16px 48px; background: var(--ground); color: var(--text); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
      h1 { margin: 8px 0; font-size: 1.75rem; line-height: 1.25; }
      h2 { margin: 28px 0 4px; font-size: 1.125rem; }
      a { color: var(--link); }
      p, blockquote { margin: 2px 0; white-space: pre-wrap; unicode-bidi: plaintext; }
      blockquote { padding-left: 10px; border-left: 3px solid var(--border); }
      small, blockquote, footer { color: var(--muted); font-size: 0.875rem; font-weight: normal; }
      article { padding: 10px 0; border-top: 1px solid var(--border); }
      article b { margin-right: 4px; unicode-bidi: isolate; }
      article ul { margin: 4px 0; padding: 0; list-style: none; }
      ol { margin: 0; padding-left: 2.5em; columns: 18rem; line-height: 2; }
      nav { display: flex; gap: 20px; padding: 12px 0; }
      footer { margin-top: 32px; padding-top: 12px; border-top: 1px solid var(--border); }
    </style>
  </head>
  <body>
    {% block content %}{% endblock %}
    <footer>Exported from Threadwork on {{ exported_on|date:"j F Y" }}. Times are in {{ time_zone }}.</footer>
  </body>
</html>
