<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mullion preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      input:focus,
      [tabindex]:not(button, [role]):focus {
        outline: none;
      }
      #system-sheet {
        width: min(520px, 80vw);
        border: 0;
        border-radius: 20px;
        font: 14px system-ui;
      }
      #system-sheet pre {
        max-height: 60vh;
        overflow: auto;
        white-space: pre-wrap;
      }
      #system-sheet button {
        min-height: 48px;
        padding: 0 24px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <dialog id="system-sheet">
      <h2></h2>
      <pre></pre>
      <form method="dialog"><button>Close</button></form>
    </dialog>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
