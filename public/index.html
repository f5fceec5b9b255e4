<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' blob: data:; object-src blob:; base-uri 'none'"
    />
    <title>Tern</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <meta name="theme-color" content="#87CEEB" />
    <meta name="generated-directory" content="/generated" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        line-break: strict;
        background: linear-gradient(#87ceeb, #c5e8f7, #e8f6ff);
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: linear-gradient(#0f2027, #203a43, #2c5364);
        }
      }
      #root {
        display: flex;
      }
      /* Each line takes its own direction, as it does on phones. */
      [dir='auto'] {
        unicode-bidi: plaintext;
      }
      /* The base styles of PlainView and PlainText. */
      :where(.plain-view, .plain-text) {
        position: relative;
        box-sizing: border-box;
        border: 0 solid;
      }
      :where(.plain-view) {
        display: flex;
        flex: none;
        flex-direction: column;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
        z-index: 0;
      }
      :where(.plain-text) {
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.single-line) {
        max-width: 100%;
        overflow: hidden;
        white-space: nowrap;
        text-overflow: ellipsis;
      }
      [dir='auto'] .plain-text {
        white-space: inherit;
        unicode-bidi: normal;
      }
      input {
        text-overflow: ellipsis;
      }
      [data-row-list] > div > div {
        reading-flow: source-order;
      }
      :where(:focus-visible) {
        outline: 2px solid;
        outline-color: light-dark(#074f88, #addeff);
        outline-offset: -2px;
      }
      a:focus-visible {
        outline-color: currentColor;
        outline-offset: 1px;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      /* A control's gradient covers its outline. This ring is above it, and one of its two tones contrasts with any fill. */
      :is(button, [role][tabindex='0']:not(a)):focus-visible::after {
        content: '';
        position: absolute;
        inset: 0;
        border-radius: inherit;
        box-shadow:
          inset 0 0 0 2px #074f88,
          inset 0 0 0 4px #fff;
        pointer-events: none;
      }
      @media (prefers-reduced-motion) {
        * {
          animation-duration: 0s !important;
        }
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #5a7fa099 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Tern needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
