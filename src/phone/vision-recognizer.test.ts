import { requireNativeModule } from 'expo';
import { visionRecognizer } from './vision-recognizer';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function recognizeLines(lines) {
  requireNativeModule.mockReturnValue({
    recognize: async () => ({ width: 400, height: 800, lines }),
  });
  return visionRecognizer.recognize('file:///page.jpg');
}

test('fractions from the bottom left become pixels from the top left', async () => {
  const corners = [
    { x: 0.25, y: 0.875 },
    { x: 0.75, y: 0.875 },
    { x: 0.75, y: 0.75 },
    { x: 0.25, y: 0.75 },
  ];
  const { blocks } = await recognizeLines([{ text: 'TOTAL', corners }]);
  expect(blocks[0].lines[0].frame).toEqual({ left: 100, top: 100, width: 200, height: 100 });
  expect(blocks[0].lines[0].cornerPoints[0]).toEqual({ x: 100, y: 100 });
});

test('an image without text gives an empty result', async () => {
  expect(await recognizeLines([])).toEqual({ text: '', blocks: [] });
});
