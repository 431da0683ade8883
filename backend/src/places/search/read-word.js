import { packPairs } from '../lists.js';
import { catalanSpellingsOf } from '../text/cognates.js';
import { synonymsOf, VOCABULARY } from '../text/vocabulary.js';
import { findPrefix, findWord } from '../word-index/trie.js';
import { findTypos } from '../word-index/typos.js';
import { usesOf } from '../word-index/uses.js';
import { READING } from './costs.js';

const LETTERS_FOR = {
  translation: 3,
  abbreviation: 3,
  oneTypo: 4,
  cognate: 6,
  typoInPrefix: 5,
  twoTypos: 7,
};

const single = (id, cost) => ({ from: id, to: id + 1, cost });

/**
 * Gives `readWord(words, at)`: every word of an index that a typed word may stand for, as
 * `{ from, to, cost }` ranges of word numbers. The last word of a query may be unfinished.
 * Whether a word looks misspelt is judged by `spellingIndex`.
 */
export function createWordReader(index, spellingIndex) {
  const [synonymStarts, synonyms] = packPairs(index.wordWeights.length, (add) => {
    for (const word of VOCABULARY) {
      for (const synonym of synonymsOf(word)) add(findWord(index, word), findWord(index, synonym));
    }
  });

  /** "Flugh" and "flughafn" mean "aeropuerto" too, by way of "flughafen". */
  const translations = ({ from, to, cost }) =>
    Array.from(new Set(synonyms.subarray(synonymStarts[from], synonymStarts[to])), (word) =>
      single(word, cost + READING.synonym),
    );

  return (words, at) => {
    const text = words[at];
    const isLast = at === words.length - 1;
    const id = findWord(index, text);
    const exact = id ? [single(id, READING.exact)] : [];
    const spelling = {
      isLast,
      uses: usesOf(spellingIndex, text),
      isKnownStart: findPrefix(spellingIndex, text) !== null,
    };
    const guesses = /^\d/.test(text) ? [] : guessesAt(index, text, spelling);
    const translated = text.length >= LETTERS_FOR.translation ? [...exact, ...guesses] : exact;
    return [
      ...exact,
      ...guesses,
      ...translated.flatMap(translations),
      ...cognates(index, text),
      ...joins(index, words, at),
    ];
  };
}

function guessesAt(index, text, { isLast, uses, isKnownStart }) {
  const { length } = text;
  const isKnown = uses > 0;
  const isCommon = uses >= READING.typoOfKnownWord.length;
  const guesses = [];
  const longer = findPrefix(index, text);
  if (longer && isLast) {
    guesses.push({
      ...longer,
      cost: READING.prefix[length] ?? READING.longPrefix[isCommon ? 'common' : 'rare'],
    });
  } else if (longer && !isKnown && length >= LETTERS_FOR.abbreviation) {
    guesses.push({ ...longer, cost: READING.abbreviation });
  }
  if (length < LETTERS_FOR.oneTypo || isCommon) return guesses;

  const typos = findTypos(index, text, {
    maxEdits: length >= LETTERS_FOR.twoTypos && !isKnown ? 2 : 1,
    asPrefix: isLast && !isKnownStart && length >= LETTERS_FOR.typoInPrefix,
  });
  for (const { from, to, edits, isWhole } of typos) {
    const doubt = READING.typoOfKnownWord[uses] + (isWhole ? 0 : READING.typoInPrefix);
    guesses.push({ from, to, cost: READING.typo[edits] + doubt });
  }
  return guesses;
}

function cognates(index, text) {
  if (text.length < LETTERS_FOR.cognate) return [];
  return catalanSpellingsOf(text)
    .map((spelling) => findWord(index, spelling))
    .filter(Boolean)
    .map((id) => single(id, READING.cognate));
}

/** "Bel air" for "Belair": both typed words stand for the one. */
function joins(index, words, at) {
  return [words.slice(Math.max(0, at - 1), at + 1), words.slice(at, at + 2)]
    .filter((pair) => pair.length === 2)
    .map((pair) => findWord(index, pair.join('')))
    .filter(Boolean)
    .map((id) => ({ ...single(id, READING.joined), isJoined: true }));
}
