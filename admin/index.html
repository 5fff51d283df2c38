<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link id="favicon" rel="icon" type="image/svg+xml" href="data:," />
    <title>Home Care Clock</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to use the Home Care Clock office console.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
