import fc from 'fast-check';
import { addDays, getYearRange } from '../model/day';
import { EMAIL_LIMIT_BYTES, estimateByteCount, splitForEmail } from './file-size';

const RANGE = getYearRange(2026);

/** One receipt on every third day, from 3 January. */
function buildVolumes(imageMegabytes) {
  return imageMegabytes.map((megabytes, index) => ({
    day: addDays('2026-01-03', index * 3),
    receiptCount: 1,
    textByteCount: 10,
    imageCount: 1,
    imageByteCount: megabytes * 1e6,
    attachmentByteCount: 0,
  }));
}

const volumeLists = fc
  .array(fc.integer({ min: 0, max: 17 }), { minLength: 1, maxLength: 40 })
  .map(buildVolumes);

test('the parts cover the whole range without gap or overlap', () => {
  fc.assert(
    fc.property(volumeLists, (volumes) => {
      const ranges = splitForEmail('zip', RANGE, volumes).map(({ range }) => range);

      expect([...ranges.map(({ from }) => from), '2027-01-01']).toEqual([
        RANGE.from,
        ...ranges.map(({ to }) => addDays(to, 1)),
      ]);
    }),
  );
});

test('every part is under the limit when every day is', () => {
  fc.assert(
    fc.property(volumeLists, (volumes) => {
      for (const { range } of splitForEmail('pdf', RANGE, volumes)) {
        const partVolumes = volumes.filter(({ day }) => day >= range.from && day <= range.to);
        expect(estimateByteCount('pdf', partVolumes)).toBeLessThan(EMAIL_LIMIT_BYTES);
      }
    }),
  );
});

test('days share a part until it is full', () => {
  const parts = splitForEmail('zip', RANGE, buildVolumes([5, 5, 5, 5, 5]));

  expect(parts.map(({ receiptCount }) => receiptCount)).toEqual([3, 2]);
});

test('a day over the limit gets a part of its own, which names the day', () => {
  const parts = splitForEmail('zip', RANGE, buildVolumes([1, 19, 1]));

  expect(parts.map(({ oversizedDay }) => oversizedDay)).toEqual([null, '2026-01-06', null]);
});
