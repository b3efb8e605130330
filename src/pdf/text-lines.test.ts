import { joinRunsIntoLines } from './text-lines';

const FONT_SIZE = 20;
const GLYPH_WIDTH = 10;

function buildRun(text, x, y, overrides = {}) {
  const length = text.length * GLYPH_WIDTH;
  const origin = { x, y };
  return {
    text,
    origin,
    angle: 0,
    length,
    fontSize: FONT_SIZE,
    isRightToLeft: false,
    ...overrides,
  };
}

function joinTexts(runs) {
  return joinRunsIntoLines(runs).map(({ text }) => text);
}

test('glyphs drawn one by one become a word', () => {
  const runs = [...'100.00'].map((glyph, index) => buildRun(glyph, index * GLYPH_WIDTH, 100));
  expect(joinTexts(runs)).toEqual(['100.00']);
});

test('words a space apart become one line', () => {
  expect(joinTexts([buildRun('Amount', 0, 100), buildRun('due', 66, 100)])).toEqual(['Amount due']);
});

test('columns stay apart, even when a run of spaces bridges them', () => {
  const space = buildRun(' ', 50, 100, { length: 250 });
  const runs = [buildRun('Total', 0, 100), space, buildRun('42.50', 300, 100)];
  expect(joinTexts(runs)).toEqual(['Total', '42.50']);
});

test('lines come in reading order, whatever the drawing order', () => {
  const runs = [buildRun('42.50', 300, 199), buildRun('Total', 0, 200), buildRun('Oak', 0, 100)];
  expect(joinTexts(runs)).toEqual(['Oak', 'Total', '42.50']);
});

test('text drawn twice to look bold counts once', () => {
  expect(joinTexts([buildRun('42.50', 0, 100), buildRun('42.50', 0.5, 100)])).toEqual(['42.50']);
});

test('a description that overflows into the next column is not glued to its amount', () => {
  const runs = [buildRun('Toner 305', 0, 100), buildRun('42.50', 60, 100)];
  expect(joinTexts(runs)).toEqual(['Toner 305', '42.50']);
});

test('right-to-left words are joined from the right', () => {
  const direction = { isRightToLeft: true };
  const runs = [buildRun('النور', 0, 100, direction), buildRun('مكتبة', 56, 100, direction)];
  expect(joinTexts(runs)).toEqual(['مكتبة النور']);
});

test('the frame encloses the text above and below its baseline', () => {
  const [line] = joinRunsIntoLines([buildRun('Total', 30, 100)]);
  expect(line.frame).toEqual({ left: 30, top: 82, width: 50, height: 23 });
});

test('text that runs down the page is joined along its own baseline', () => {
  const runs = [buildRun('Paid', 50, 100, { angle: 90 }), buildRun('out', 50, 146, { angle: 90 })];
  expect(joinRunsIntoLines(runs)).toMatchObject([
    { text: 'Paid out', frame: { left: 45, top: 100, width: 23, height: 76 } },
  ]);
});

test('letter-spaced text loses its spaces', () => {
  expect(joinTexts([buildRun('$ 4 2 . 5 0', 0, 100)])).toEqual(['$42.50']);
});

test('a margin note that runs across the other lines has no frame', () => {
  const marginNote = buildRun('Oak Ltd', 10, 150, { angle: 270 });
  const runs = [buildRun('Total', 50, 100), buildRun('42.50', 300, 100), marginNote];
  expect(joinRunsIntoLines(runs).at(-1)).toEqual({ text: 'Oak Ltd' });
});

test('an accent that is drawn before its letter joins it', () => {
  expect(joinTexts([buildRun('14. M¨arz', 0, 100)])).toEqual(['14. März']);
});
