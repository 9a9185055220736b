<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#022a47" />
    <title>Companion</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #022a47;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white"
      >Companion needs JavaScript. If you are in danger, call your local emergency number
      now.</noscript
    >
    <div id="root"></div>
  </body>
</html>
