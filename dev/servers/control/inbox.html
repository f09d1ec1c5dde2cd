<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lanyard inbox</title>
    <style>
      body {
        margin: 0 auto;
        max-width: 760px;
        padding: 24px;
        background: #f3f4f6;
        color: #111827;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      details {
        margin-bottom: 12px;
        border-radius: 12px;
        background: #fff;
      }
      summary {
        padding: 12px 16px;
        cursor: pointer;
      }
      small {
        display: block;
        color: #4b5563;
      }
      iframe {
        width: 100%;
        height: 560px;
        border: 0;
      }
      main:empty::after {
        content: 'No messages yet. Mail that Lanyard sends appears here.';
        color: #4b5563;
      }
    </style>
  </head>
  <body>
    <h1>Inbox</h1>
    <main></main>
    <template
      ><details>
        <summary><strong></strong><small></small></summary>
        <iframe
          title="Message"
          loading="lazy"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
        ></iframe></details
    ></template>
    <script type="module">
      const renderedIds = new Set();

      function renderMessage(message) {
        const element = document.querySelector('template').content.firstElementChild.cloneNode(true);
        element.querySelector('strong').textContent = message.subject;
        element.querySelector('small').textContent =
          `${message.to.join(', ')} · ${new Date(message.receivedAt).toLocaleString()}`;
        element.querySelector('iframe').srcdoc = `<base target="_blank">${message.html}`;
        return element;
      }

      async function renderNewMessages() {
        const messages = await (await fetch('/api/messages')).json();
        const newMessages = messages.filter(({ id }) => !renderedIds.has(id));
        newMessages.forEach(({ id }) => renderedIds.add(id));
        const elements = newMessages.map(renderMessage);
        elements[0]?.setAttribute('open', '');
        document.querySelector('main').prepend(...elements);
      }

      setInterval(renderNewMessages, 2000);
      await renderNewMessages();
    </script>
  </body>
</html>
