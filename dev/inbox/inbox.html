<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tern development inbox</title>
    <style>
      body {
        max-width: 640px;
        margin: 32px auto;
        padding: 0 16px;
        font-family: system-ui;
        background: #e8f6ff;
        color: #1a2840;
      }
      article {
        margin: 12px 0;
        padding: 4px 20px;
        border-radius: 14px;
        background: white;
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    <main>No mail yet. Ask Tern for a sign-in code.</main>
    <script>
      let renderedCount = 0;
      const createElement = (tagName, textContent) => Object.assign(document.createElement(tagName), { textContent });

      async function renderMessages() {
        const messages = await (await fetch('/api/messages')).json();
        if (messages.length === renderedCount) return;
        renderedCount = messages.length;
        const articles = messages.map(({ to, subject, text }) => {
          const article = createElement('article', '');
          article.append(createElement('h2', subject), createElement('b', to), createElement('p', text));
          return article;
        });
        document.querySelector('main').replaceChildren(...articles);
      }
      renderMessages();
      setInterval(renderMessages, 1000);
    </script>
  </body>
</html>
