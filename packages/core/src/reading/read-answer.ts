import type { OptionalAnswer } from '../case/enums';
import { mapSynonyms, toPhrase } from './words';

type Reply = 'yes' | 'no';

const TICK_PATTERN = /^[✓✔✅☑]/u;
const CROSS_PATTERN = /^[✗✘❌]/u;
const COMMON_REPLIES = mapSynonyms<Reply>({ yes: 'yes, y, true, 1', no: 'no, n, false, 0' });
const REPLIES_BY_ANSWER: Record<OptionalAnswer, Map<string, Reply>> = {
  onshore: mapSynonyms({
    yes: 'onshore, on shore, in Australia',
    no: 'offshore, off shore, overseas, outside Australia',
  }),
  regional: mapSynonyms({ yes: 'regional', no: 'non regional, not regional, metro, metropolitan' }),
  accredited: mapSynonyms({
    yes: 'accredited, accredited sponsor',
    no: 'non accredited, not accredited, standard, standard sponsor',
  }),
  prioritySector: mapSynonyms({ yes: 'priority', no: 'non priority, not priority' }),
};

export function readYesNo(text: string): boolean | null {
  if (TICK_PATTERN.test(text)) return true;
  if (CROSS_PATTERN.test(text)) return false;
  const reply = COMMON_REPLIES.get(toPhrase(text));
  return reply ? reply === 'yes' : null;
}

/** Reads yes or no, or a word that implies one for `answer`, such as "Offshore". */
export function readAnswer(text: string, answer: OptionalAnswer): boolean | null {
  const reply = REPLIES_BY_ANSWER[answer].get(toPhrase(text));
  return reply ? reply === 'yes' : readYesNo(text);
}
