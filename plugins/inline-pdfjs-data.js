const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PACKAGE_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const DATA_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];
const DATA_FILE_NAME = /\.(bcmap|pfb|ttf|wasm)$/;

/** The character maps, fonts and image decoders of pdf.js, as base64 by relative path. */
function readPdfjsData() {
  const filePaths = DATA_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PACKAGE_DIRECTORY, directory))
      .filter((name) => DATA_FILE_NAME.test(name))
      .map((name) => `${directory}/${name}`),
  );
  return Object.fromEntries(
    filePaths.map((filePath) => [
      filePath,
      readFileSync(path.join(PACKAGE_DIRECTORY, filePath), 'base64'),
    ]),
  );
}

/**
 * A Babel plugin that replaces `__PDFJS_DATA__` with that data, since the WebView page can't fetch
 * files. Metro caches the result, so start it with `--clear` after upgrading pdfjs-dist.
 */
function inlinePdfjsData({ types }) {
  return {
    name: 'inline-pdfjs-data',
    visitor: {
      ReferencedIdentifier(identifier) {
        if (identifier.node.name === '__PDFJS_DATA__') {
          identifier.replaceWith(types.valueToNode(readPdfjsData()));
        }
      },
    },
  };
}

module.exports = { inlinePdfjsData, readPdfjsData };
