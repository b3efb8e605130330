import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { listFilesRecursively } from '../../../dev/stand-ins/archiver';
import { openDatabase } from '../../../src/storage/database';
import { seedDefaults } from '../../../src/storage/defaults';
import { getSamplePath } from '../../fixtures/photos';
import { CLEAR_RECEIPT_LINES, TEST_NOW } from '../../fixtures/receipts';
import { seedReceipts } from '../../fixtures/seed-receipts';
import { createFixedText } from '../../stand-ins/text-recognizer';

/** Runs in the page. Publishes the ports as `window.ports`, and holds the app until `startApp`. */
function installTestPorts({ recognizedText, clockOffsetMs }) {
  window.recognizedText = recognizedText;
  window.customizePorts = (ports) => {
    window.ports = { ...ports };
    window.ports.system.getNow = () => new Date(Date.now() + clockOffsetMs);
    if (recognizedText) {
      const recognize = async () => window.recognizedText;
      window.ports.textRecognizer = { optionalScripts: [], recognize };
    }
    return new Promise((resolve) => {
      window.startApp = () => resolve(window.ports);
    });
  };
}

/** Drives the dev app in a page, and reads what the app has stored. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /**
   * Starts a fresh install on 2027-01-07. `receipts` are seeds for `seedReceipts`, and `ocrLines`
   * is the text that the recogniser returns, or null for real OCR.
   */
  async open({ receipts = [], ocrLines = CLEAR_RECEIPT_LINES, textScale = 1 } = {}) {
    this.url = `/?textScale=${textScale}`;
    await this.page.addInitScript(installTestPorts, {
      recognizedText: ocrLines && createFixedText(ocrLines),
      clockOffsetMs: TEST_NOW.getTime() - Date.now(),
    });
    await this.loadPage();
    const seededReceipts = receipts.length > 0 ? await this.storeReceipts(receipts) : [];
    await this.startApp();
    return seededReceipts;
  }

  async restart() {
    await this.loadPage();
    await this.startApp();
  }

  /** Loads the page with its ports ready, but does not start the app. */
  async loadPage() {
    await this.page.goto(this.url);
    await this.page.waitForFunction(() => window.startApp !== undefined);
  }

  async startApp() {
    await this.page.evaluate(() => window.startApp());
    await this.getButton('Menu').waitFor();
  }

  async storeReceipts(seeds) {
    const db = await openDatabase({ execute: (sql, parameters) => this.query(sql, parameters) });
    await seedDefaults(db, await this.callPort('system', 'getLocale'));
    const files = { writeBytes: (path, bytes) => this.writeFile(path, bytes) };
    return seedReceipts({ db, files }, seeds);
  }

  /** Changes the recogniser's text until the next restart. */
  async setOcrLines(lines) {
    await this.page.evaluate((text) => (window.recognizedText = text), createFixedText(lines));
  }

  callPort(portName, methodName, ...parameters) {
    return this.page.evaluate(
      (call) => window.ports[call.portName][call.methodName](...call.parameters),
      { portName, methodName, parameters },
    );
  }

  query(sql, parameters = []) {
    return this.callPort('database', 'execute', sql, parameters);
  }

  /** The paths of all stored files below `directoryPath`, relative to it. */
  listFiles(directoryPath = '') {
    const files = {
      listNames: (path) => this.callPort('files', 'listNames', path),
      getInfo: (path) => this.callPort('files', 'getInfo', path),
    };
    return listFilesRecursively(files, directoryPath);
  }

  async readFile(path) {
    return Buffer.from(await this.callPort('files', 'readBytes', path));
  }

  writeFile(path, bytes) {
    return this.callPort('files', 'writeBytes', path, new Uint8Array(bytes));
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Matches on the visible screen only, since the screens beneath it stay in the DOM. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async press(name) {
    await this.getButton(name).click();
  }

  async pressInDialog(name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async chooseFiles(buttonName, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Goes from the list to Review. */
  async scanPhotos(files = [getSamplePath('hardware')]) {
    await this.press('Scan');
    await this.chooseFiles('Choose from Photos', files);
    await this.press('Done');
    await this.getField('Store').waitFor({ timeout: 90_000 });
  }

  /** The serious and critical violations that axe finds, once animations have ended. */
  async findAccessibilityViolations() {
    await this.page.waitForFunction(() =>
      document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
    );
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }

  /** Returns the file that `action` sends to the share sheet. */
  async captureDownload(action) {
    const downloadEvent = this.page.waitForEvent('download');
    await action();
    const download = await downloadEvent;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
