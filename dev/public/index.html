<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <title>Units</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone-frame.css" />
    <link rel="stylesheet" href="/system-controls.css" />
  </head>
  <body>
    <div class="status-bar" aria-hidden="true">
      <svg width="72" height="13" viewBox="0 0 72 13" fill="currentColor">
        <path
          d="M1.5 9v1.5M6.3 7v3.5M11.1 4.7v5.8M15.9 2.5v8"
          stroke="currentColor"
          stroke-width="3"
          stroke-linecap="round"
        />
        <path
          d="M24.8 5.2a10.2 10.2 0 0 1 14.4 0M27.6 8a6.2 6.2 0 0 1 8.8 0"
          fill="none"
          stroke="currentColor"
          stroke-width="2.2"
        />
        <path d="M32 12.4 29.6 10a3.4 3.4 0 0 1 4.8 0z" />
        <rect
          x="46"
          y="1"
          width="23"
          height="11"
          rx="3.2"
          fill="none"
          stroke="currentColor"
          opacity="0.4"
        />
        <rect x="47.7" y="2.7" width="19.6" height="7.6" rx="1.8" />
        <path d="M70.3 4.5a2.2 2.2 0 0 1 0 4z" opacity="0.4" />
      </svg>
    </div>
    <div id="root"></div>
    <div class="home-indicator" aria-hidden="true"></div>
  </body>
</html>
