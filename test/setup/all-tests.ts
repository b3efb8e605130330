import { format } from 'node:util';
import fc from 'fast-check';
import { removeTemporaryDirectories } from '../stand-ins/files';

fc.configureGlobal({ seed: 20270107 });

/** React Native's lists and sticky headers update on their own timers, which no test can wrap. */
const LIST_TIMER_WARNING =
  /^An update to (VirtualizedList|Animated\(View\)|ScrollViewStickyHeader) inside a test/;

const consoleMessages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...parts) => consoleMessages.push(format(...parts));
}

afterEach(() => {
  const messages = consoleMessages.splice(0).filter((text) => !LIST_TIMER_WARNING.test(text));
  expect(messages).toEqual([]);
});

afterAll(removeTemporaryDirectories);
