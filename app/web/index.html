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
    <title>Food Vendor Wallet</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>Food Vendor Wallet needs JavaScript.</noscript>
    <main id="root"></main>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
