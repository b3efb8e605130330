import type { WordList } from './word-list';

export const hindi: WordList = {
  phrases: {
    total: 'कुल, योग',
    finalTotal: 'कुल योग, कुल राशि',
    tax: 'जीएसटी',
    discount: 'छूट',
    cash: 'नकद',
    date: 'दिनांक, तारीख',
    title: 'रसीद, बिल',
    greeting: 'धन्यवाद',
  },
};
