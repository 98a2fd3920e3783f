<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Crosscheck</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: light-dark(#dde1d6, #000);
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root" role="main"></div>
  </body>
</html>
