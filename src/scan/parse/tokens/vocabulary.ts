import { createTextKey } from '../layout/normalize-text';
import { LANGUAGES } from '../words/languages';
import { AMOUNT_CONCEPTS, splitList, type Concept, type WordList } from '../words/word-list';

export interface Phrase {
  /** The folded letters of the phrase, without spaces. */
  key: string;
  concept: Concept;
  language: WordList;
}

export interface TrieNode {
  children: Map<string, TrieNode>;
  phrases: Phrase[];
}

interface Vocabulary {
  /** Every phrase, by the shapes of its characters. */
  trie: TrieNode;
  /** The phrases that may be misspelled, by their key with up to one character deleted. */
  phrasesByDeletion: Map<string, Phrase[]>;
}

const MIN_MISSPELLED_LENGTH = 5;
const MISSPELLED_CONCEPTS = new Set<Concept>([
  ...AMOUNT_CONCEPTS,
  'title',
  'greeting',
  'legalSuffix',
  'businessType',
]);

/** Characters that OCR confuses share one shape. */
const SHAPE_BY_CHARACTER = new Map(
  ['li1t', 'o0q', 's5', 'b8', 'uvw', 'nm'].flatMap((group) =>
    [...group].map((character) => [character, group.charAt(0)] as const),
  ),
);

export function getShape(character: string): string {
  return SHAPE_BY_CHARACTER.get(character) ?? character;
}

/** `key`, and each string that results from deleting one of its characters. */
export function listDeletions(key: string): string[] {
  return [key, ...[...key].map((_, index) => key.slice(0, index) + key.slice(index + 1))];
}

function listPhrases(): Phrase[] {
  return LANGUAGES.flatMap((language) =>
    (Object.keys(language.phrases) as Concept[]).flatMap((concept) =>
      splitList(language.phrases[concept]).map((text) => ({
        key: createTextKey(text),
        concept,
        language,
      })),
    ),
  );
}

function insertPhrase(trie: TrieNode, phrase: Phrase): void {
  let node = trie;
  for (const character of phrase.key) {
    const shape = getShape(character);
    const child = node.children.get(shape) ?? { children: new Map(), phrases: [] };
    node.children.set(shape, child);
    node = child;
  }
  node.phrases.push(phrase);
}

function buildVocabulary(): Vocabulary {
  const trie: TrieNode = { children: new Map(), phrases: [] };
  const phrasesByDeletion = new Map<string, Phrase[]>();
  for (const phrase of listPhrases()) {
    insertPhrase(trie, phrase);
    if (phrase.key.length < MIN_MISSPELLED_LENGTH) continue;
    if (!MISSPELLED_CONCEPTS.has(phrase.concept)) continue;
    for (const deletion of listDeletions(phrase.key)) {
      phrasesByDeletion.set(deletion, [...(phrasesByDeletion.get(deletion) ?? []), phrase]);
    }
  }
  return { trie, phrasesByDeletion };
}

let vocabulary: Vocabulary | undefined;

/** Built on first use, so that it adds nothing to the app's start-up. */
export function getVocabulary(): Vocabulary {
  vocabulary ??= buildVocabulary();
  return vocabulary;
}
