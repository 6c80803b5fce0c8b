<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior-y: none;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app renders. */
      #root:empty::before {
        content: '';
        width: 72px;
        height: 72px;
        margin: auto;
        border-radius: 18px;
        background: #dc2626 url('/icon-192.png') center / cover;
      }
    </style>
  </head>
  <body>
    <noscript>Keyrail needs JavaScript. Turn it on in your browser and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
