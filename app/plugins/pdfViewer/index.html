<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <title>PDF preview</title>
    <style>
      body {
        margin: 0;
        padding: 12px;
        background: #e5e7eb;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 12px;
        background: white;
        box-shadow: 0 1px 3px rgb(0 0 0 / 25%);
      }
    </style>
  </head>
  <body>
    <script src="viewer.js"></script>
  </body>
</html>
