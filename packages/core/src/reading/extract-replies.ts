import type { OptionalAnswer } from '../case/enums';
import { isPlaceholder } from './placeholders';
import { readAnswer, readYesNo } from './read-answer';

const ANSWER_BY_NAME = {
  onshore: 'onshore',
  offshore: 'onshore',
  regional: 'regional',
  accredited: 'accredited',
  priority: 'prioritySector',
} as const;

const NAME = `(${Object.keys(ANSWER_BY_NAME).join('|')})`;
const QUALIFIER = '(?: (?:area|position|sponsor|sector)| ?(?:/|or) ?(?:on|off)shore)?';
const REPLY = String.raw`(n/a|\p{L}+|[✓✔✅☑✗✘❌])`;
// Without a colon the reply must end its clause, because "Onshore - no s56" does not say no.
const QUESTION_PATTERN = new RegExp(
  String.raw`\b${NAME}${QUALIFIER}(?: ?[:?=]+ ?${REPLY}?|[ –—-]+${REPLY}(?! ?[\p{L}\d]))`,
  'giu',
);

export interface ReplyExtraction {
  answers: Partial<Record<OptionalAnswer, boolean>>;
  otherText: string;
}

/** Takes the optional answers that are written as a question and a reply: "Onshore: N". */
export function extractReplies(text: string): ReplyExtraction {
  const extraction: ReplyExtraction = { answers: {}, otherText: text };
  for (const [question, writtenName = '', ...replies] of text.matchAll(QUESTION_PATTERN)) {
    const name = writtenName.toLowerCase() as keyof typeof ANSWER_BY_NAME;
    const reply = replies.join('');
    const value = readAnswer(reply, ANSWER_BY_NAME[name]);
    if (value === null && !isPlaceholder(reply)) continue;
    const isInverted = name === 'offshore' && readYesNo(reply) !== null;
    if (value !== null) extraction.answers[ANSWER_BY_NAME[name]] = isInverted ? !value : value;
    extraction.otherText = extraction.otherText.replace(question, ' ');
  }
  return extraction;
}
