import type { Area, Building } from '../../catalog';
import { getEquivalentToken, isNumberToken, isPrefixWithinOneEdit, tokenize } from './tokens';

// Almost any token is one edit away from a shorter term.
const MIN_TYPO_TERM_LENGTH = 4;

export interface SearchMatches {
  areas: Area[];
  buildings: Building[];
}

/** Indexes into the entity list, which holds the areas and then the buildings. */
type Postings = number[];

function appendTo<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) {
    list.push(value);
  } else {
    lists.set(key, [value]);
  }
}

/** Names repeat their words, so each distinct word is tokenized once. */
function buildPostingsByToken(entities: (Area | Building)[]): Map<string, Postings[]> {
  const postingsByWord = new Map<string, Postings>();
  entities.forEach(({ name, nameAr, aliases }, entityIndex) => {
    for (const word of [name, nameAr, ...aliases].join(' ').split(' ')) {
      appendTo(postingsByWord, word, entityIndex);
    }
  });

  const postingsByToken = new Map<string, Postings[]>();
  postingsByWord.forEach((postings, word) => {
    for (const token of tokenize(word)) {
      appendTo(postingsByToken, token, postings);
      const equivalentToken = getEquivalentToken(token);
      if (equivalentToken) {
        appendTo(postingsByToken, equivalentToken, postings);
      }
    }
  });
  return postingsByToken;
}

/** An inverted index of names. A building matches when each query term starts a word of its name or its area's. */
export class SearchIndex {
  private readonly postingsByToken: Map<string, Postings[]>;
  private readonly sortedTokens: string[];
  private readonly buildingPostingsByAreaId = new Map<string, Postings>();

  constructor(
    private readonly areas: Area[],
    private readonly buildings: Building[],
  ) {
    this.postingsByToken = buildPostingsByToken([...areas, ...buildings]);
    this.sortedTokens = [...this.postingsByToken.keys()].sort();
    buildings.forEach(({ areaId }, index) => appendTo(this.buildingPostingsByAreaId, areaId, areas.length + index));
  }

  search(query: string): SearchMatches {
    const entityIndexes = this.findEntities([...new Set(tokenize(query))]);
    const areaCount = this.areas.length;
    const matches: SearchMatches = { areas: [], buildings: [] };
    for (const index of entityIndexes) {
      if (index < areaCount) {
        matches.areas.push(this.areas[index]);
      } else {
        matches.buildings.push(this.buildings[index - areaCount]);
      }
    }
    return matches;
  }

  /** Matches strictly first. If nothing does, each term in turn may have a typo, or be an unfinished number. */
  private findEntities(terms: string[]): number[] {
    const strictTokens = terms.map(term => this.findStrictTokens(term));
    let entityIndexes = this.intersectTerms(strictTokens);
    for (let termIndex = 0; termIndex < terms.length && entityIndexes.length === 0; termIndex++) {
      if (strictTokens.every((tokens, index) => index === termIndex || tokens.length > 0)) {
        const lenientTokens = this.findLenientTokens(terms[termIndex]);
        entityIndexes = this.intersectTerms(
          strictTokens.map((tokens, index) => (index === termIndex ? lenientTokens : tokens)),
        );
      }
    }
    return entityIndexes;
  }

  /** A number matches whole, so that "Tower 1" does not find "Tower 12". */
  private findStrictTokens(term: string): string[] {
    if (isNumberToken(term)) {
      return this.postingsByToken.has(term) ? [term] : [];
    }
    const equivalentTerm = getEquivalentToken(term);
    return [...this.findTokensWithPrefix(term), ...(equivalentTerm ? this.findStrictTokens(equivalentTerm) : [])];
  }

  private findLenientTokens(term: string): string[] {
    if (isNumberToken(term)) {
      return this.findTokensWithPrefix(term);
    }
    if (term.length < MIN_TYPO_TERM_LENGTH) {
      return [];
    }
    // After one edit, the first two letters still share a letter, which rules out most tokens cheaply.
    const [first, second] = term;
    return this.sortedTokens.filter(
      token =>
        (token[0] === first || token[0] === second || token[1] === first || token[1] === second) &&
        isPrefixWithinOneEdit(term, token),
    );
  }

  private findTokensWithPrefix(prefix: string): string[] {
    return this.sortedTokens.slice(this.findInsertionIndex(prefix), this.findInsertionIndex(`${prefix}\uffff`));
  }

  private findInsertionIndex(text: string): number {
    let low = 0;
    let high = this.sortedTokens.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.sortedTokens[middle] < text) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  /** Returns the entities that have one of the tokens of every term. */
  private intersectTerms(tokensByTerm: string[][]): number[] {
    const matchedTermCounts = new Uint8Array(this.areas.length + this.buildings.length);
    let entityIndexes: number[] = [];
    tokensByTerm.forEach((tokens, termIndex) => {
      entityIndexes = [];
      for (const postings of this.listPostings(tokens)) {
        for (let position = 0; position < postings.length; position++) {
          const entityIndex = postings[position];
          if (matchedTermCounts[entityIndex] === termIndex) {
            matchedTermCounts[entityIndex]++;
            entityIndexes.push(entityIndex);
          }
        }
      }
    });
    return entityIndexes;
  }

  /** Returns the tokens' postings, and the buildings of each area among them. */
  private listPostings(tokens: string[]): Postings[] {
    const postingsLists = tokens.flatMap(token => this.postingsByToken.get(token) ?? []);
    const areaPostingsLists = new Set<Postings>();
    for (const postings of postingsLists) {
      for (let position = 0; postings[position] < this.areas.length; position++) {
        areaPostingsLists.add(this.buildingPostingsByAreaId.get(this.areas[postings[position]].id) ?? []);
      }
    }
    return [...postingsLists, ...areaPostingsLists];
  }
}
