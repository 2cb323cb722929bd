<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
        <title>Noonish</title>
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="/web.ts"></script>
    </body>
</html>
