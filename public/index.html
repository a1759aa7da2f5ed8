<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Trace a lateral cephalogram and read 28 measurements, offline."
    />
    <meta name="theme-color" content="#0E2432" />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <!-- A browser's translator would send the page's text, labels included, to its maker. -->
    <meta name="google" content="notranslate" />
    <title>Acetate</title>
    <link rel="manifest" href="/manifest.webmanifest" />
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
        background: #0e2432;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #3e5360 transparent;
      }
      :focus-visible:not(input) {
        outline: 2px solid #7ccbf5;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Acetate needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
