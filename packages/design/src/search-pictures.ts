import { pictures, type Picture } from './pictures';

const stopWords = new Set(['a', 'an', 'and', 'for', 'in', 'my', 'of', 'on', 'the', 'to', 'your']);
const MIN_STEM_LENGTH = 4;
const MIN_FUZZY_MATCH_LENGTH = 5;

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

function listSingleDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** True if the words are equal after deleting at most one character from each. */
function isFuzzyMatch(queryWord: string, term: string): boolean {
  if (queryWord.length < MIN_FUZZY_MATCH_LENGTH || queryWord[0] !== term[0]) {
    return false;
  }
  const termVariants = listSingleDeletions(term);
  return listSingleDeletions(queryWord).some((variant) => termVariants.includes(variant));
}

function scoreTerm(queryWord: string, term: string): number {
  if (queryWord === term || queryWord === `${term}s`) {
    return 6;
  }
  if (term.startsWith(queryWord)) {
    return 3;
  }
  const isInflection = term.length >= MIN_STEM_LENGTH && queryWord.startsWith(term);
  return isInflection || isFuzzyMatch(queryWord, term) ? 1 : 0;
}

function scoreText(queryWords: string[], text: string): number {
  const terms = splitWords(text);
  return queryWords.reduce(
    (total, queryWord) => total + Math.max(0, ...terms.map((term) => scoreTerm(queryWord, term))),
    0,
  );
}

/**
 * Returns the pictures that match any word of `query`, best match first, or every picture if
 * `query` is blank. Accepts prefixes, inflections and one typing error per word.
 */
export function searchPictures(query: string): readonly Picture[] {
  if (query.trim() === '') {
    return pictures;
  }
  const allWords = splitWords(query);
  const queryWords =
    allWords.length > 1 ? allWords.filter((word) => !stopWords.has(word)) : allWords;

  return pictures
    .map((picture) => {
      const { id, label, keywords, category } = picture;
      return {
        picture,
        score: scoreText(queryWords, `${label} ${id} ${keywords} ${category}`),
        labelScore: scoreText(queryWords, label),
      };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || second.labelScore - first.labelScore)
    .map(({ picture }) => picture);
}
