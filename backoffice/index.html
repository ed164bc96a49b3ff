<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="./theme/coinMark.svg" />
    <title>Naru back office</title>
    <script type="module" src="./main.ts"></script>
  </head>
  <body></body>
</html>
