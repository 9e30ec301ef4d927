<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #ffe4e8;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* React Native's defaults, for components/plain.web.tsx and the icons. Any style of theirs overrides these. */
      :where(.box, .words) {
        box-sizing: border-box;
        border: 0 solid;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
      }
      :where(.box, .lucide) {
        flex-shrink: 0;
      }
      :where(.words) {
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
    </style>
  </head>
  <body>
    <noscript>Warehouse Stock needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
