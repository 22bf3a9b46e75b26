<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#e7e1d0, #0c0e0a);
      }
      #root {
        display: flex;
        max-width: 520px;
        margin: auto;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      addEventListener('load', () => navigator.serviceWorker?.register('/offline.js'));
    </script>
  </body>
</html>
