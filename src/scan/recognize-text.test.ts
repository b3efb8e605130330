import { createRecognizedText } from '../model/recognized-text';
import { recognizeText } from './recognize-text';

/** Runs an engine that returns `textsByScript`, and fails on any other script. */
async function recognizeWith(textsByScript, optionalScripts = ['japanese', 'chinese', 'korean']) {
  const requestedScripts = [];
  const recognize = async (_, script = 'latin') => {
    requestedScripts.push(script);
    if (!textsByScript[script]) throw new Error(`No result for script ${script}`);
    return createRecognizedText(textsByScript[script].map((text) => ({ text })));
  };
  const page = await recognizeText({ recognize, optionalScripts }, 'file:///page.jpg', {
    width: 10,
    height: 10,
  });
  return { texts: page.lines.map(({ text }) => text), requestedScripts };
}

test('a page with a labelled total is read once', async () => {
  expect((await recognizeWith({ latin: ['TOTAL 42.50'] })).requestedScripts).toEqual(['latin']);
});

test('a blank page is read once', async () => {
  expect((await recognizeWith({ latin: [] })).requestedScripts).toEqual(['latin']);
});

test('other scripts are tried until one gives a labelled total', async () => {
  expect(await recognizeWith({ latin: ['At 1,280'], japanese: ['合計 1,280円'] })).toEqual({
    texts: ['合計 1,280円'],
    requestedScripts: ['latin', 'japanese'],
  });
});

test('the first reading is kept when no script does better', async () => {
  const { texts } = await recognizeWith({ latin: ['Nails 12.00'], japanese: ['ナ 12.00'] });
  expect(texts).toEqual(['Nails 12.00']);
});

test('a script that fails does not stop the next one', async () => {
  const { texts } = await recognizeWith({ latin: ['8l 9,000'], korean: ['합계 9,000원'] });
  expect(texts).toEqual(['합계 9,000원']);
});

test('a failing engine gives a page without lines', async () => {
  expect((await recognizeWith({})).texts).toEqual([]);
});
