<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ridgecall</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: #121010;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* On a phone, scroll bars take no space and a multiline input grows with its text. */
      .phone * {
        scrollbar-width: none;
      }
      .phone textarea {
        field-sizing: content;
      }
      .phone body {
        user-select: none;
      }

      /* A phone draws no focus ring around a text input. */
      .phone input,
      .phone textarea {
        outline: none;
      }

      /* A page cannot set env(safe-area-inset-*), so this pads the element that measures it. */
      .phone body > [style*='safe-area-inset'] {
        padding-top: var(--status-bar-height) !important;
        padding-bottom: var(--home-bar-height) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
