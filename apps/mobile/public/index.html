<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F4F5F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1119" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The backgrounds are those of src/ui/theme.ts, and show until the script has loaded. */
      body {
        margin: 0;
        overflow: hidden;
        background: #f4f5f7;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d1119;
        }
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Visa Timeline Tracker.</noscript>
    <div id="root"></div>
  </body>
</html>
