import fc from 'fast-check';
import { expect, test } from 'vitest';
import otherTitles from '../occupations/other-titles.json';
import titles from '../occupations/titles.json';
import { containsAbusiveWords } from './abusive-words';

const NAMES_AND_PLACES = `Dikshit Harshit Kshitij Analyn Phuc Cummings Cockburn Dickson Bich Bích Fu
  Fukuda Pornthip Shital Anusha Ashit Nazim Assad Hassan Titus Wankhede Semenov Kuntal Nigar Dicky
  Fagan Arsenio Cumming Scunthorpe Penistone Sussex Niger Nigeria Negros Coonabarabran Shiting Asse`;

test.each(NAMES_AND_PLACES.split(/\s+/))('the name %s passes', (name) => {
  expect(containsAbusiveWords(name)).toBe(false);
});

test.each([
  'My skills assessment was assessed by VETASSESS.',
  'Same-sex partner included. Graduated cum laude.',
  'Got an s56 on 4/5/25, moved from a 457. Most 482s take 455 days, or $455.',
  "Who're the ones still waiting? Granted!!! It's done.",
])('the sentence %j passes', (text) => {
  expect(containsAbusiveWords(text)).toBe(false);
});

test('every occupation title and code passes', () => {
  const words = new Set(JSON.stringify([titles, otherTitles]).match(/\w+/g));
  expect([...words].filter(containsAbusiveWords)).toEqual([]);
});

test('every number passes', () => {
  const property = fc.property(fc.nat(99_999), (value) => !containsAbusiveWords(String(value)));
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  'fuck',
  'You FUCKING idiot',
  'fuuuuck off',
  'f*ck',
  'sh!t',
  'sh1t',
  'bullshit!',
  'shitty',
  'motherfuckers',
  'a$$hole',
  'dickhead',
  'wanker',
  'faggot',
  'bitches',
  'big_cunt99',
  'fu\u200bck',
  'ｆｕｃｋ',
])('%j is abusive', (text) => {
  expect(containsAbusiveWords(text)).toBe(true);
});
