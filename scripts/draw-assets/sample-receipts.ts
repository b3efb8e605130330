interface SampleReceipt {
  name: string;
  title: string;
  /** A tab separates the left column from the right. Other lines are centred. */
  lines: string[];
  /** CSS for the table that the receipt lies on, and for how it lies. */
  background: string;
  transform: string;
}

const RULE = '-'.repeat(30);

const SAMPLE_RECEIPTS: SampleReceipt[] = [
  {
    name: 'hardware',
    title: 'OAK HARDWARE',
    lines: [
      '418 Mill Road',
      'Fairview, OR 97024',
      '(503) 555-0142',
      '',
      '03/14/2026\t10:42 AM',
      RULE,
      'WOOD SCREWS 100PK\t8.50',
      'WALL ANCHORS\t4.25',
      'SHELF BRACKET X2\t15.00',
      'TAPE MEASURE\t11.25',
      RULE,
      'SUBTOTAL\t39.00',
      'TAX\t3.50',
      '<b>TOTAL\t$42.50</b>',
      'VISA\t42.50',
      '',
      'Returns within 30 days',
      'THANK YOU',
    ],
    background: 'repeating-linear-gradient(93deg, #7a5433, #8b633d 70px, #6f4b2d 150px)',
    transform: 'rotateX(9deg) rotateZ(-3deg)',
  },
  {
    name: 'cafe',
    title: 'Heron Lane Cafe',
    lines: [
      '7 Heron Lane',
      'Bristol BS1 9ZZ',
      'VAT No 000 1234 56',
      '',
      '22/06/2026\t08:15',
      RULE,
      '2 Flat white\t7.20',
      '1 Almond croissant\t3.60',
      '1 Porridge\t5.40',
      RULE,
      '<b>Total\t£16.20</b>',
      'Card\tGBP 16.20',
      '',
      'Net\t13.50',
      'VAT 20%\t2.70',
      '',
      'See you soon',
    ],
    background: 'radial-gradient(circle at 30% 20%, #4a6561, #243532)',
    transform: 'rotateY(-10deg) rotateZ(4deg)',
  },
  {
    name: 'stationery',
    title: 'Papierhaus Linde',
    lines: [
      'Lindenweg 12',
      '04109 Leipzig',
      '',
      '\tEUR',
      'Kopierpapier A4\t6,49',
      'Toner schwarz\t48,90',
      'Ordner 3 St.\t7,47',
      RULE,
      '<b>SUMME EUR\t62,86</b>',
      'Gegeben Bar\t70,00',
      'Rückgeld\t7,14',
      '',
      'Netto\t52,82',
      'MwSt 19%\t10,04',
      '',
      '17.09.2026\t14:03',
      'Vielen Dank',
    ],
    background: 'linear-gradient(160deg, #9aa1a8, #666d75)',
    transform: 'rotateX(12deg) rotateZ(2deg)',
  },
  {
    name: 'fuel',
    title: 'NORTH BEND FUEL',
    lines: [
      '2200 Valley Highway',
      'Kamloops, BC V2C 0A0',
      '',
      '2026-11-05\t17:26',
      RULE,
      'PUMP 4 REGULAR\t',
      '38.50 L @ 1.600/L\t61.60',
      'WIPER FLUID\t6.00',
      RULE,
      'SUBTOTAL\t67.60',
      'GST 5%\t3.38',
      'PST 7%\t0.42',
      '<b>TOTAL\tCAD 71.40</b>',
      'DEBIT\t71.40',
      '',
      'DRIVE SAFELY',
    ],
    background: 'repeating-linear-gradient(45deg, #23262b, #2e3238 14px, #23262b 28px)',
    transform: 'rotateY(8deg) rotateZ(-6deg)',
  },
];

function renderLine(line: string): string {
  const weight = line.startsWith('<b>') ? 700 : 400;
  const columns = line.replace(/<\/?b>/g, '').split('\t');
  const alignment = columns.length > 1 ? 'space-between' : 'center';
  const spans = columns.map((column) => `<span>${column}</span>`).join('');
  return `<div style="display:flex;height:52px;justify-content:${alignment};font-weight:${weight}">${spans}</div>`;
}

/** The HTML of each invented receipt, photographed on a table, by file name. */
export function renderSampleReceipts(): { name: string; html: string }[] {
  return SAMPLE_RECEIPTS.map(({ name, title, lines, background, transform }) => ({
    name,
    html: `<body style="margin:0;height:100vh;display:grid;place-items:center;perspective:2400px;background:${background}">
      <div style="width:600px;padding:80px 50px;font:32px 'DejaVu Sans Mono',monospace;color:#2b2b2e;transform:${transform};
        background:linear-gradient(172deg,#fbfaf5,#f0eee7 48%,#f8f6f0 49%,#e6e3db);box-shadow:10px 16px 30px #0007">
        <div style="font-size:54px;font-weight:700;text-align:center;margin-bottom:24px">${title}</div>
        ${lines.map(renderLine).join('')}
      </div></body>`,
  }));
}
