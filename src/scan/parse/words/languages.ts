import { czech } from './czech';
import { dutch } from './dutch';
import { eastAsian } from './east-asian';
import { english } from './english';
import { finnish } from './finnish';
import { french } from './french';
import { german } from './german';
import { hindi } from './hindi';
import { italian } from './italian';
import { malay } from './malay';
import { polish } from './polish';
import { portuguese } from './portuguese';
import { scandinavian } from './scandinavian';
import { spanish } from './spanish';
import type { WordList } from './word-list';

/** Where two languages abbreviate different months alike, the earlier language decides. */
export const LANGUAGES: WordList[] = [
  english,
  german,
  french,
  spanish,
  italian,
  dutch,
  portuguese,
  polish,
  czech,
  scandinavian,
  finnish,
  malay,
  eastAsian,
  hindi,
];
