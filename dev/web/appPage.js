import { createReadStream, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { PROJECT_ROOT } from './projectRoot.js';

const FONT_DIRECTORY = path.join(PROJECT_ROOT, 'src/Themes/fonts');
const ICON_FONT_FILE = fileURLToPath(
  import.meta
    .resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
);

/** As on a phone, a font's family is its file name. */
const listFonts = () =>
  readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => path.join(FONT_DIRECTORY, fileName))
    .concat(ICON_FONT_FILE)
    .map(file => ({
      file,
      family: path.basename(file, '.ttf'),
      url: `/app/fonts/${path.basename(file)}`,
    }));

const renderFontFace = ({ family, url }) =>
  `@font-face { font-family: '${family}'; src: url('${url}'); font-weight: 100 900; }`;

const renderPage = (fonts, scriptUrl) => `<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Kelpie</title>
    <link rel="icon" href="data:,">
    <style>
      ${fonts.map(renderFontFace).join('\n')}
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; -webkit-font-smoothing: antialiased; text-rendering: geometricPrecision; }
      #root { display: flex; flex-direction: column; }
      :focus { outline: none; }
      * { scrollbar-width: none; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="${scriptUrl}"></script>
  </body>
</html>`;

/** Serves the page that runs `scriptUrl` at /app, and its fonts. */
export const registerAppPage = (app, scriptUrl) => {
  const fonts = listFonts();
  app.get('/app', (request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderPage(fonts, scriptUrl)),
  );
  for (const { url, file } of fonts) {
    app.get(url, (request, reply) =>
      reply.type('font/ttf').send(createReadStream(file)),
    );
  }
};
