import { createPrintedPage, ROW_HEIGHT } from '../../../../test/fixtures/printed-text';
import { rotateAroundOrigin } from '../../../model/geometry';
import { buildRows } from './build-rows';

const RECEIPT = `
WOOD SCREWS 100 PACK         8.50
PLASTIC WALL ANCHORS         4.25
STEEL SHELF BRACKETS        26.25
SUBTOTAL BEFORE TAX         39.00
STATE SALES TAX              3.50
TOTAL AMOUNT DUE            42.50`;
const EXPECTED_ROWS = RECEIPT.trim().replace(/ +/g, ' ').split('\n');

function listRowTexts(...pages) {
  return buildRows(pages).map(({ text }) => text);
}

function createPlainPage(texts) {
  return { width: 0, height: 0, lines: texts.map((text) => ({ text })) };
}

test('labels and amounts from separate blocks are joined', () => {
  const createLine = (text, left, top) => ({ text, frame: { left, top, width: 80, height: 24 } });
  const lines = [
    createLine('TAX', 10, 100),
    createLine('TOTAL', 10, 140),
    createLine('3.50', 300, 103),
    createLine('42.50', 300, 143),
  ];
  expect(listRowTexts({ width: 400, height: 400, lines })).toEqual(['TAX 3.50', 'TOTAL 42.50']);
});

test.each([-20, -6, 9, 90, 180, 270])('rows are rebuilt on a page rotated by %i°', (degrees) => {
  const angle = (degrees * Math.PI) / 180;
  const page = createPrintedPage(RECEIPT, (point) => rotateAroundOrigin(point, angle));
  expect(listRowTexts(page)).toEqual(EXPECTED_ROWS);
});

test('rows are rebuilt on paper whose slope changes from top to bottom', () => {
  const page = createPrintedPage(RECEIPT.repeat(5), ({ x, y }) => ({
    x,
    y: y + (x * (y - 480)) / 3500,
  }));
  expect(listRowTexts(page)).toEqual(Array(5).fill(EXPECTED_ROWS).flat());
});

test.each([-0.5, 0.5])('an amount column that is %d rows off meets its labels', (rowOffset) => {
  const page = createPrintedPage(RECEIPT, ({ x, y }) => ({
    x,
    y: x > 300 ? y + rowOffset * ROW_HEIGHT : y,
  }));
  expect(listRowTexts(page)).toEqual(EXPECTED_ROWS);
});

test('lines without frames keep their order', () => {
  expect(listRowTexts(createPlainPage(EXPECTED_ROWS))).toEqual(EXPECTED_ROWS);
});

test('rows that two overlapping shots share count once', () => {
  const pages = [EXPECTED_ROWS.slice(0, 5), EXPECTED_ROWS.slice(2)].map(createPlainPage);
  expect(listRowTexts(...pages)).toEqual(EXPECTED_ROWS);
});

test('a heading that every page repeats is kept', () => {
  const pages = [
    ['Oak Hardware', ...EXPECTED_ROWS],
    ['Oak Hardware', 'Thank you'],
  ];
  expect(listRowTexts(...pages.map(createPlainPage))).toEqual(pages.flat());
});
