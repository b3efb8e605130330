import { format } from 'node:util';
import fc from 'fast-check';
import { removeTemporaryDirectories } from '../stand-ins/files';

fc.configureGlobal({ seed: 20270107 });

const consoleMessages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...parts) => consoleMessages.push(format(...parts));
}

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});

afterAll(removeTemporaryDirectories);
