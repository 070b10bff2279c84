<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lightstack</title>
    <style>
      :root {
        color-scheme: light dark;
        font: 17px/1.4 system-ui, sans-serif;
      }
      main {
        margin: 0 auto;
        max-width: 26rem;
        padding: 3rem 1rem;
      }
      h1 {
        font-size: 1.6rem;
        margin: 0;
      }
      a {
        color: inherit;
        display: block;
        margin-top: 0.75rem;
        overflow-wrap: anywhere;
        padding: 1rem;
        text-align: center;
      }
      a:active {
        opacity: 0.6;
      }
      .option {
        border: 1px solid GrayText;
        border-radius: 0.75rem;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
