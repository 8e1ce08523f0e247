<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    {% if app_url %}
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
      a:active {
        opacity: 0.7;
      }
      small {
        display: block;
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
      <h1>Continue in the app</h1>
      <p>This link leads to a Threadwork session. If you don't have access, you can ask for it.</p>
      <a href="{{ app_url }}">Open Threadwork</a>
      <small>
        Nothing happened? Open this link on a phone that has Threadwork. The server's address is
        <strong>{{ server_url }}</strong>
      </small>
      {% else %}
      <h1>This link doesn't work</h1>
      <p>Part of it may be missing. Ask the sender to copy it again.</p>
      {% endif %}
    </main>
  </body>
</html>
