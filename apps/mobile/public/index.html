<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F7F3E8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#16140F" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/small.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f3e8;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #16140f;
        }
      }
      #not-at-root {
        margin: auto;
        padding: 24px;
        max-width: 28em;
        font:
          17px/1.5 system-ui,
          sans-serif;
      }
    </style>
    <link rel="stylesheet" href="/at-root.css" />
  </head>
  <body>
    <noscript>Bonsai Records needs JavaScript.</noscript>
    <div id="root">
      <p id="not-at-root">
        Bonsai Records could not load its files. It must be served at the root of a host name, such
        as https://bonsai.example.com/, and not under a path such as /bonsai/. If it already is,
        check your connection and reload.
      </p>
    </div>
  </body>
</html>
