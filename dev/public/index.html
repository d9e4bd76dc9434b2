<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        background: light-dark(#f7efe7, #15100d);
      }
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      /* Unlike hidden, clip stops a focused field from scrolling the page while its sheet enters. */
      #root {
        min-width: 0;
        overflow: clip;
      }
      /* Gesture Handler resets touch-action to none on each config update, which blocks scrolling. */
      [data-testid^='swipe-'] *,
      [data-testid='temperature-chart'] {
        touch-action: pan-y !important;
      }
      /* A covered screen keeps its layout, as on a phone. With rows of zero height, a list would
         render all of them and lose its scroll offset. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* The same query is in fakes/safe-area-provider.tsx. */
      @media (min-width: 600px) and (pointer: fine) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: light-dark(#d9d0c7, #2e2723);
        }
        /* The transform keeps fixed-position modals inside the frame. */
        body {
          width: 390px;
          height: min(844px, 100vh - 40px);
          border-radius: 44px;
          box-shadow:
            0 0 0 9px #0c0908,
            0 24px 60px rgb(0 0 0 / 35%);
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
