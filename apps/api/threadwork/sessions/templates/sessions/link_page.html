<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    {# An invited person may lack the app, and a failed redirect shows them a browser error. #}
    {% if app_url and not is_invitation %}
    <meta http-equiv="refresh" content="0; url={{ app_url }}" />
    {% endif %}
    <title>Threadwork</title>
    <style nonce="{{ nonce }}">
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: #111827;
        color: #ffffff;
        font: 16px/1.5 system-ui, sans-serif;
        text-align: center;
      }
      main {
        max-width: 20rem;
        padding: 32px 24px;
      }
      svg {
        width: 88px;
        border-radius: 20px;
        background: #1f2937;
      }
      h1 {
        margin: 20px 0 8px;
        font-size: 1.5rem;
        line-height: 1.25;
      }
      h2 {
        margin: 0 0 4px;
        font-size: 1rem;
      }
      p {
        margin: 0;
        color: #d1d5db;
      }
      a {
        display: block;
        margin: 28px 0;
        padding: 13px;
        border-radius: 10px;
        background: #1264a3;
        color: inherit;
        font-weight: 600;
        text-decoration: none;
      }
      a.secondary {
        margin: 16px 0 0;
        background: #374151;
      }
      a:active {
        opacity: 0.7;
      }
      small {
        display: block;
        margin-top: 28px;
        color: #9ca3af;
        overflow-wrap: anywhere;
      }
      strong {
        display: block;
        color: #d1d5db;
      }
    </style>
  </head>
  <body>
    <main>
      <svg viewBox="0 0 1024 1024" role="img" aria-label="Threadwork">
        <g fill="none" stroke-width="68" stroke-linecap="round" stroke-linejoin="round">
          <path
            stroke="#ffffff"
            d="M596 252H372A140 140 0 0 0 232 392V812L372 712H652A140 140 0 0 0 792 572V468"
          />
          <path stroke="#6cb4ee" d="M400 474L508 582L792 268" />
        </g>
      </svg>
      {% if app_url %}
      {% if is_invitation %}
      <h1>You're invited</h1>
      <p>Open Threadwork on your phone to see the invitation. You sign in with your email address.</p>
      {% else %}
      <h1>Continue in the app</h1>
      <p>This link leads to a Threadwork session. If you don't have access, you can ask for it.</p>
      {% endif %}
      <a href="{{ app_url }}">Open Threadwork</a>
      <h2>Don't have the app?</h2>
      {% if download_url %}
      <p>Install it on your phone, then open this link again.</p>
      <a class="secondary" href="{{ download_url }}" rel="noreferrer">Get Threadwork</a>
      {% else %}
      <p>Ask the sender where to get it. Install it on your phone, then open this link again.</p>
      {% endif %}
      <small>
        The server's address is
        <strong>{{ server_url }}</strong>
      </small>
      {% else %}
      <h1>This link doesn't work</h1>
      <p>Part of it may be missing. Ask the sender to copy it again.</p>
      {% endif %}
    </main>
  </body>
</html>
