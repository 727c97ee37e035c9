<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Mock Location Testing preview</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./page.css" />
    </head>
    <body>
        <main id="app"></main>
        <aside id="side-panel" aria-label="Simulated phone"></aside>
        <script type="module" src="./main.js"></script>
    </body>
</html>
