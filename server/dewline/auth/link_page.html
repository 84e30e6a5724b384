<!doctype html>
<html lang="$language">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>$title · Dewline</title>
    <style>
      body {
        box-sizing: border-box;
        display: grid;
        grid-template-columns: minmax(0, 380px);
        place-content: center;
        min-height: 100vh;
        margin: 0;
        padding: 20px;
        background: linear-gradient(#12704d, #0d573d, #0a3327);
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      header {
        margin-bottom: 24px;
        color: #ffffff;
        font-size: 36px;
        font-weight: 700;
      }
      main {
        padding: 28px 20px;
        border-radius: 24px;
        background: #ffffff;
        color: #12201a;
      }
      h1 {
        margin: 0;
        font-size: 22px;
      }
      p {
        margin: 8px 0;
        color: #4c5d55;
      }
      a {
        display: block;
        margin: 24px 0;
        padding: 18px;
        border-radius: 16px;
        background: #0f6b4a;
        color: #ffffff;
        font-weight: 600;
        text-decoration: none;
      }
      code {
        font-size: 24px;
        font-weight: 700;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <header>Dewline</header>
    <main>
      <h1>$title</h1>
      <p>$instructions</p>
      <a href="dewline://password">$button_label</a>
      <p>$token_label</p>
      <code></code>
    </main>
    <script>
      const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
      document.querySelector('a').href = 'dewline://password?token=' + encodeURIComponent(token);
      document.querySelector('code').textContent = token;
    </script>
  </body>
</html>
