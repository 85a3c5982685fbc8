<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#2a2c40" />
    <meta name="color-scheme" content="light dark" />
    <!-- The server puts the market's name here, with its mode and the release. -->
    <title>Food Vendor Wallet</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <main id="root"></main>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
