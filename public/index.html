<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#fbfaf6, #0f1512);
      }
    </style>
    <script>
      // The chosen theme, before the bundle loads, so that the page never flashes the other one.
      const theme = localStorage.getItem('theme');
      if (theme === 'light' || theme === 'dark') document.documentElement.style.colorScheme = theme;
    </script>
  </head>
  <body>
    <noscript>Sales Receipt needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
