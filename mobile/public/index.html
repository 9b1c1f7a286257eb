<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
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
        background: light-dark(#ffffff, #040404);
      }
      #root {
        display: flex;
      }
      :is(input, textarea, select):focus-visible {
        outline: 2px solid #e25b21;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
