import type { State } from '../case/enums';
import {
  createPhraseIndex,
  extractPhrases,
  getOnlyValue,
  mapSynonyms,
  splitIntoWords,
} from './words';

export const STATE_INDEX = createPhraseIndex(
  mapSynonyms<State>({
    NSW: 'NSW, N.S.W., New South Wales, Sydney',
    VIC: 'VIC, Victoria, Melbourne',
    QLD: 'QLD, Queensland, Brisbane, Gold Coast',
    WA: 'WA, W.A., Western Australia, Perth',
    SA: 'SA, S.A., South Australia, Adelaide',
    TAS: 'TAS, Tasmania, Hobart',
    ACT: 'ACT, A.C.T., Australian Capital Territory, Canberra',
    NT: 'NT, N.T., Northern Territory, Darwin',
  }),
);

/** Returns the one state that `text` names, as in "Regional Victoria" or "Sydney, NSW". */
export function readState(text: string): State | null {
  return getOnlyValue(extractPhrases(splitIntoWords(text), STATE_INDEX).values);
}
