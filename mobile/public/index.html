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
      /* The router leaves tabs that are not in front within the Tab key's reach. */
      [aria-hidden='true'] main {
        visibility: hidden;
      }
      /* Two tones, so that the ring shows on navy and on white. */
      body :focus-visible {
        outline: 2px solid var(--on-chrome);
        box-shadow: 0 0 0 4px var(--chrome) !important;
      }
      /* A part that scrolls has no room around it. */
      body div:not([role]):focus-visible {
        outline: 2px solid var(--ink);
        outline-offset: -4px;
        box-shadow: none !important;
      }
      body :is(input:not([type='range']), textarea):focus-visible {
        outline: 2px solid var(--ink);
        outline-offset: -1px;
        box-shadow: none !important;
      }
      body h1:focus-visible {
        outline: none;
        box-shadow: none !important;
      }
      /* The bundler copies Tailwind's faint placeholder grey onto an empty field and its caret. */
      body :is(input, textarea):placeholder-shown {
        color: var(--ink);
      }
      /* A control that gains focus is scrolled clear of the floating tab bar. */
      main :is(button, input, textarea, [role]) {
        scroll-margin-block: 8px 96px;
      }
      /* Tells src/lib/followBrowser.web.ts that a screen has come to the front. */
      .takes-focus:not([aria-hidden='true'] *) {
        animation: appear 1ms;
      }
      @keyframes appear {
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
