<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#b3121d" />
    <link rel="icon" href="/app/icon-192.png" sizes="192x192" />
    <link rel="icon" href="/app/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <title>PumpSetu</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      input {
        text-overflow: ellipsis;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
