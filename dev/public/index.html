<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Handful</title>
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
        user-select: none;
      }
      /* On a phone, text takes its container's direction, and `left` means the start edge. */
      [dir='auto'] {
        direction: inherit;
      }
      :not(input, textarea)[style*='text-align: left'] {
        text-align: start !important;
      }
      input,
      textarea {
        outline: none;
      }
      img {
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
