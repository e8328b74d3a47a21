<!DOCTYPE html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #ffffff; -webkit-font-smoothing: antialiased; }
      #root { display: flex; }
      /* A field's box shows the focus. */
      input, textarea { outline: none; }
      @media (prefers-color-scheme: dark) { body { background: #0e0e11; } }
    </style>
  </head>
  <body>
    <noscript>Saved Places needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
