import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from './obscenity.cjs';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

export function containsAbusiveWords(text: string): boolean {
  return matcher.hasMatch(text);
}
