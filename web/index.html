<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <meta name="description" content="Vote on lunch, order together and split the bill to the cent." />
        <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
        <title>Noonish</title>
    </head>
    <body>
        <noscript>Noonish needs JavaScript.</noscript>
        <div id="root"></div>
        <script type="module" src="./main.ts"></script>
    </body>
</html>
