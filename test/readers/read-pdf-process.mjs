// Prints, as JSON, what pdf.js finds in the PDF on standard input.
import { buffer as readBuffer } from 'node:stream/consumers';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readImages(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const imageIds = argsArray.filter((_, index) => fnArray[index] === OPS.paintImageXObject);
  return Promise.all(
    imageIds.map(async ([imageId]) => {
      const objects = imageId.startsWith('g_') ? page.commonObjs : page.objs;
      const { width, height } = await new Promise((resolve) => objects.get(imageId, resolve));
      return { width, height };
    }),
  );
}

async function readPage(page) {
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent();
  const textItems = items
    .filter((item) => item.str.trim() !== '')
    .map((item) => ({
      text: item.str,
      x: item.transform[4],
      y: item.transform[5],
      width: item.width,
    }));
  const text = textItems.map((item) => item.text).join(' ');
  return { width, height, text, textItems, images: await readImages(page) };
}

const data = new Uint8Array(await readBuffer(process.stdin));
const document = await getDocument({ data, stopAtErrors: true, verbosity: 0 }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
  pages.push(await readPage(await document.getPage(pageNumber)));
}
process.stdout.write(JSON.stringify(pages));
