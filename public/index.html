<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Source Sans has no Devanagari. Every phone has a font for it, but not every computer. */
      @font-face {
        font-family: SourceSans3-Regular;
        src: url(/fonts/devanagari.woff2);
        unicode-range: U+0900-097F, U+200C-200D;
      }
      @font-face {
        font-family: SourceSans3-SemiBold;
        src: url(/fonts/devanagari.woff2);
        unicode-range: U+0900-097F, U+200C-200D;
      }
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
