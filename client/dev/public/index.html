<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root > iframe {
        width: 390px;
        height: min(844px, 100% - 32px);
        margin: auto;
        border: 0;
        border-radius: 16px;
        box-shadow: 0 4px 32px rgba(15, 23, 42, 0.3);
      }
      * {
        scrollbar-width: none;
      }
      /* Inter is the closest match for a phone's system font. Icons set their font inline. */
      body *:not([style*="font-family"]) {
        font-family: -apple-system, BlinkMacSystemFont, Inter, Roboto, system-ui, sans-serif;
        text-rendering: geometricPrecision;
      }
      /* A phone keeps the layout of a covered screen. Without one, FlashList loses its offset. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* On a phone, a multiline input starts at one line and grows. */
      textarea {
        field-sizing: content;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
