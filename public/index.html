<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Caplamp</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #362315;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app draws. */
      #root:empty {
        background: url('/icon-192.png') center / 144px no-repeat;
      }
      html {
        scrollbar-color: #94806a transparent;
      }
      @media (hover: hover) {
        :is(button, [role='tab'], [role='radio'], [role='checkbox']):not([aria-disabled='true']):hover {
          filter: contrast(0.94);
        }
      }
      noscript {
        display: block;
        padding: 24px;
        color: #fffaf2;
        font-family: system-ui, sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Caplamp needs JavaScript. Turn it on for this site and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
