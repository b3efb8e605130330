import { createTestPorts } from '../stand-ins/test-ports';
import { renderApp } from './render-app';

// Jest calls a module's factory when the module is first imported, which can precede this file's
// own statements. So the record lives on the global object.
function mockRecordImport(moduleName) {
  (globalThis.importedModules ??= []).push(moduleName);
  return {};
}

jest.mock('@cantoo/pdf-lib', () => mockRecordImport('@cantoo/pdf-lib'));
jest.mock('fflate', () => mockRecordImport('fflate'));
jest.mock('zod', () => mockRecordImport('zod'));
jest.mock('../../src/export/pdf/write-pdf', () => mockRecordImport('write-pdf'));
jest.mock('../../src/export/workbook/write-workbook', () => mockRecordImport('write-workbook'));
jest.mock('../../src/workflows/backup/backup-format', () => mockRecordImport('backup-format'));
jest.mock('../../src/workflows/imports/pdf/import-pdf', () => mockRecordImport('import-pdf'));

test('start-up evaluates no PDF, workbook or backup code', async () => {
  await renderApp(await createTestPorts());

  expect(globalThis.importedModules).toBeUndefined();
});
