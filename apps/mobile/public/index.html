<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Potright</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: light-dark(#fbfaf7, #0f0e0b);
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      input {
        scroll-margin-block: 12px 36px;
      }
      /* A tap anywhere on a date or time field opens its picker. */
      ::-webkit-calendar-picker-indicator {
        display: none;
      }
    </style>
  </head>
  <body>
    <noscript>Potright needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
