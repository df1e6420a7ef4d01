<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Join your team on Squadwell</title>
    <style>
      :root { color-scheme: dark; --background: #0a0e13; --surface: #131a22; --border: #263140; --text: #f2f6fa; --muted: #9ba8b8; --accent: #3cc8f0; --on-accent: #04202a; }
      @media (prefers-color-scheme: light) {
        :root { color-scheme: light; --background: #f3f6f9; --surface: #fff; --border: #d5dde6; --text: #101820; --muted: #54616f; --accent: #036c8f; --on-accent: #fff; }
      }
      body { display: grid; place-items: center; min-height: 100dvh; margin: 0; background: var(--background); color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif; }
      main { max-width: 24rem; padding: 1.5rem; text-align: center; }
      h1 { margin: 0.5rem 0; font-size: 1.75rem; line-height: 1.2; }
      p { margin: 0; color: var(--muted); }
      a { display: block; margin: 1.5rem 0; padding: 0.875rem; border-radius: 0.875rem; background: var(--accent); color: var(--on-accent); font-weight: 600; text-decoration: none; }
      a:active { opacity: 0.8; }
      section { padding: 1.25rem; border: 1px solid var(--border); border-radius: 1rem; background: var(--surface); }
      h2 { margin: 0 0 0.25rem; font-size: 1rem; }
      .brand { color: var(--accent); font-size: 0.75rem; font-weight: 700; letter-spacing: 0.12em; text-transform: uppercase; }
      .code { margin-top: 0.75rem; color: var(--text); font-size: 1.75rem; font-weight: 700; letter-spacing: 0.1em; user-select: all; }
    </style>
  </head>
  <body>
    <main>
      <p class="brand">Squadwell</p>
      <h1>You're invited to join a team</h1>
      <p>Squadwell is where your team keeps track of wellness and training load.</p>
      <a href="squadwell://join/{{code}}">Open in Squadwell</a>
      <section>
        <h2>Don't have the app yet?</h2>
        <p>Install Squadwell on your phone, choose “I have an invite code” and enter:</p>
        <p class="code">{{formatted_code}}</p>
      </section>
    </main>
  </body>
</html>
