import { foldCase } from './fold-text';
import { acceptValue, rejectInput, type ParseResult } from './parse-result';

/** The id of the system row that represents receipts whose `categoryId` is null. */
export const UNCATEGORIZED_ID = 'uncategorized';
export const UNCATEGORIZED_NAME = 'Uncategorized';
export const MAX_CATEGORY_NAME_LENGTH = 40;

export interface Category {
  id: string;
  name: string;
  sortOrder: number;
  isSystem: boolean;
}

const DEFAULT_CATEGORY_NAMES = {
  supplies: 'Supplies',
  equipment: 'Equipment',
  software: 'Software',
  travel: 'Travel',
  meals: 'Meals',
  vehicle: 'Vehicle',
  workspace: 'Workspace',
  phone: 'Phone & internet',
  marketing: 'Marketing',
  postage: 'Postage',
  training: 'Training',
  fees: 'Fees',
};

export const DEFAULT_CATEGORIES: Category[] = Object.entries({
  ...DEFAULT_CATEGORY_NAMES,
  [UNCATEGORIZED_ID]: UNCATEGORIZED_NAME,
}).map(([id, name], sortOrder) => ({ id, name, sortOrder, isSystem: id === UNCATEGORIZED_ID }));

/** Tidies a typed name. It must differ from those of `otherCategories` by more than letter case. */
export function parseCategoryName(input: string, otherCategories: Category[]): ParseResult<string> {
  const name = input
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (name === '') return rejectInput('Enter a name');
  if ([...name].length > MAX_CATEGORY_NAME_LENGTH) {
    return rejectInput(`Use at most ${MAX_CATEGORY_NAME_LENGTH} characters`);
  }
  const duplicate = otherCategories.find((category) => foldCase(category.name) === foldCase(name));
  return duplicate ? rejectInput(`You already have “${duplicate.name}”`) : acceptValue(name);
}
