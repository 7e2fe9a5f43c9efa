<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dayring preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      /* A phone keeps a covered screen laid out. Without a size, FlashList would render all its rows. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Focusing a field in a sheet that is still sliding in must not scroll the whole phone. */
      #phone-screen {
        overflow: clip;
      }
    </style>
    <script>
      window.loadSqlite = () => import('/sqlite/index.mjs').then((module) => module.default());
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
