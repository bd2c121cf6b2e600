<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F5F6FA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D0F15" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      /* The theme's background, shown until the JavaScript bundle has rendered. */
      html {
        background-color: #f5f6fa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #0d0f15;
        }
      }

      /* The root layout that react-native-web requires. */
      html,
      body {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }

      /* The counterpart of a phone's splash screen. */
      #root:empty::before {
        content: '';
        margin: auto;
        width: 88px;
        height: 88px;
        border-radius: 20px;
        background: url('/icon-192.png') center / cover;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Smart Device Control.</noscript>
    <div id="root"></div>
  </body>
</html>
