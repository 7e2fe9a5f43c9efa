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
    </style>
    <script>
      window.loadSqlite = () => import('/sqlite/index.mjs').then((module) => module.default());
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
