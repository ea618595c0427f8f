<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Handrail</title>
        <link rel="icon" href="data:," />
        <style>
            /* React Native for Web tries this family first. Inter resembles the phones' fonts. */
            @font-face {
                font-family: '-apple-system';
                font-weight: 400;
                src: local('Inter Regular'), local('Inter-Regular');
            }
            @font-face {
                font-family: '-apple-system';
                font-weight: 500;
                src: local('Inter Medium');
            }
            @font-face {
                font-family: '-apple-system';
                font-weight: 600;
                src: local('Inter SemiBold');
            }
            @font-face {
                font-family: '-apple-system';
                font-weight: 700;
                src: local('Inter Bold');
            }
            @font-face {
                font-family: '-apple-system';
                font-weight: 800;
                src: local('Inter ExtraBold');
            }
            html {
                height: 100%;
                color-scheme: light dark;
            }
            /* The transform makes the body the containing block of modals, which are fixed. */
            body {
                height: 100%;
                max-width: 430px;
                margin: 0 auto !important;
                overflow: hidden;
                transform: translateZ(0);
            }
            #root {
                display: flex;
                height: 100%;
            }
            * {
                scrollbar-width: none;
            }
            /* A phone's multiline input grows with its text. */
            textarea {
                field-sizing: content;
            }
            /* A phone draws no focus ring inside a field; the app's own border shows focus. */
            input,
            textarea {
                outline: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
