<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE% preview</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: dark;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #controls {
        display: none;
      }
      /* A wide window shows the app at phone size, beside the controls. */
      @media (min-width: 800px) {
        html {
          background: #05070b;
        }
        /* The transform keeps the app's fixed-position modals inside the phone. */
        body {
          width: 390px;
          max-height: 844px;
          margin-left: calc(50% - 390px);
          overflow: visible;
          transform: scale(1);
        }
        #controls {
          display: block;
          position: absolute;
          top: 0;
          left: 410px;
          width: 370px;
          height: 100%;
          overflow: auto;
          font: 14px/1.5 system-ui;
        }
        #controls label {
          display: block;
          margin: 4px 0;
        }
        #controls pre {
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="controls"></aside>
  </body>
</html>
