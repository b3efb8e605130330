<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Receipts</title>
    <link rel="icon" href="/generated/icon.png" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
