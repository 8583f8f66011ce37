<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tallybay</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #ebe1f8;
      }
      #root {
        display: flex;
        margin: auto;
      }
      #other-tab {
        position: fixed;
        inset: 0;
        z-index: 1;
        margin: 0;
        padding: 40vh 24px;
        background: #faf7ff;
        font: 18px system-ui;
        text-align: center;
      }
      /* A desktop shows the app at a phone's width. */
      @media (min-width: 900px) and (pointer: fine) {
        #root {
          width: 400px;
          overflow: hidden;
          box-shadow: 0 0 40px rgba(28, 21, 38, 0.15);
        }
      }
    </style>
  </head>
  <body>
    <p id="other-tab" hidden>
      The preview runs in one tab at a time, on localhost or over HTTPS. For a second phone, use a
      private window.
    </p>
    <div id="root"></div>
  </body>
</html>
