<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kelpie in development</title>
    <link rel="icon" href="/dev/page/logo.svg" />
    <link rel="stylesheet" href="/dev/page/controls.css" />
    <link rel="stylesheet" href="/dev/page/layout.css" />
    <link rel="stylesheet" href="/dev/page/mailbox.css" />
    <script type="module" src="/dev/page/index.js"></script>
  </head>
  <body>
    <section class="stage" aria-label="Phone">
      <iframe id="phone" title="Kelpie app" src="/app"></iframe>
    </section>

    <main>
      <header>
        <img src="/dev/page/logo.svg" alt="" width="44" height="44" />
        <div class="grow">
          <h1>Kelpie</h1>
          <p class="muted">The real app, on sample data</p>
        </div>
        <div class="row">
          <button
            id="test-push"
            title="Shows on the phone once you are signed in"
          >
            Test notification
          </button>
          <a class="button" href="/app">App alone</a>
          <a class="button" id="second-phone" target="_blank">Second phone</a>
        </div>
      </header>

      <div class="column">
        <section class="card" aria-labelledby="logins-title">
          <h2 id="logins-title">Test logins</h2>
          <p class="muted">The password is <code id="password"></code></p>
          <ul id="logins"></ul>
          <p id="logins-status" role="status"></p>
        </section>

        <form class="card" id="customer-form" aria-labelledby="customer-title">
          <div class="row">
            <h2 class="grow" id="customer-title">Write as a customer</h2>
            <button type="reset" id="cancel-reply" hidden>Cancel</button>
          </div>
          <div class="row">
            <label class="grow"
              >Name <input name="name" value="Jo Parker"
            /></label>
            <label class="grow"
              >From
              <input
                name="email"
                type="email"
                value="jo@parker.example"
                required
            /></label>
          </div>
          <label>Subject <input name="subject" /></label>
          <label
            >Message <textarea name="text" rows="3" required></textarea>
          </label>
          <label>Attachments <input name="files" type="file" multiple /></label>
          <div class="row">
            <button class="primary grow" name="send">Send email</button>
            <button type="button" id="choose-raw-mail">
              Send an .eml file
            </button>
            <input id="raw-mail" type="file" hidden />
          </div>
          <p id="customer-status" role="status"></p>
        </form>
      </div>

      <section class="card" aria-labelledby="mailbox-title">
        <h2 id="mailbox-title">Mailbox</h2>
        <p class="muted">Every email that the server sends stops here.</p>
        <p id="mailbox-status" role="status"></p>
        <ul id="mails"></ul>
        <p class="muted" id="no-mail">
          No email yet. Sign in on the phone, and your code arrives here.
        </p>
      </section>
    </main>

    <template id="login-template">
      <li class="row">
        <div class="grow">
          <strong data-text="name"></strong>
          <span class="chip" data-text="roleLabel"></span>
          <p class="muted" data-text="email"></p>
        </div>
        <button>Fill in</button>
      </li>
    </template>

    <template id="code-template">
      <li class="row">
        <div class="grow">
          <p class="muted" data-text="envelope"></p>
          <strong>Sign-in code</strong>
          <p class="sign-in-code" data-text="signInCode"></p>
        </div>
        <button>Fill in</button>
      </li>
    </template>

    <template id="mail-template">
      <li>
        <details name="mail">
          <summary>
            <span class="muted" data-text="envelope"></span>
            <strong data-text="subject"></strong>
          </summary>
          <div class="row mail-actions">
            <button>Reply to this email</button>
          </div>
          <iframe title="Email" loading="lazy"></iframe>
        </details>
      </li>
    </template>
  </body>
</html>
