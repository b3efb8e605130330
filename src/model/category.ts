/** The id of the system row that represents receipts whose `categoryId` is null. */
export const UNCATEGORIZED_ID = 'uncategorized';
export const UNCATEGORIZED_NAME = 'Uncategorized';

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
