import { kindOfWord } from '../text/vocabulary.js';
import { findWord } from './trie.js';

const USES_OF_A_COMMON_WORD = 100;

/** How many places are listed under a range of words. */
export const countPostings = ({ postingStarts }, { from, to }) =>
  postingStarts[to] - postingStarts[from];

/** How sure it is that a word is spelt right: the number of places that use it, 0 for an unknown word. */
export function usesOf(index, text) {
  if (kindOfWord(text) !== 'distinctive') return USES_OF_A_COMMON_WORD;
  const id = findWord(index, text);
  return id && Math.max(1, countPostings(index, { from: id, to: id + 1 }));
}
