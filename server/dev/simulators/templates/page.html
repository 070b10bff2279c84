<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ service_name }} simulator</title>
    <style>
      :root {
        color-scheme: light dark;
        font-family: system-ui, sans-serif;
        line-height: 1.45;
      }
      main {
        max-width: 24rem;
        margin: 10vh auto 2rem;
        padding: 0 1rem;
      }
      h1 {
        margin: 0.75rem 0 0.5rem;
        font-size: 1.625rem;
      }
      img {
        max-width: 100%;
        border-radius: 0.75rem;
      }
      form {
        display: grid;
        gap: 0.75rem;
        margin-top: 1.5rem;
      }
      button {
        min-height: 3.25rem;
        border: 1px solid #8888;
        border-radius: 0.75rem;
        background: #8882;
        color: inherit;
        font: inherit;
        font-weight: 600;
      }
      button:active {
        opacity: 0.6;
      }
      button[name='cancel'] {
        border: none;
        background: none;
      }
      .badge {
        padding: 0.25rem 0.625rem;
        border-radius: 1rem;
        background: #fde68a;
        color: #422006;
        font-size: 0.8125rem;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <main>
      <span class="badge">Simulator</span>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
