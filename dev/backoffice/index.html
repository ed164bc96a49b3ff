<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Naru back office</title>
    <script type="module" src="./main.tsx"></script>
  </head>
  <body></body>
</html>
