<!DOCTYPE html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0e0e11" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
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
