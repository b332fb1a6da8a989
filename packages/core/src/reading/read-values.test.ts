import { describe, expect, it } from 'vitest';
import { STAGES } from '../case/enums';
import { isPlaceholder } from './placeholders';
import { readAnswer } from './read-answer';
import { readOccupation } from './read-occupation';
import { readStages } from './read-stage';
import { readState } from './read-state';
import { readStream } from './read-stream';

describe('readStages', () => {
  it.each(STAGES)('reads the enum name %s', (stage) => {
    expect(readStages(stage)).toEqual([stage]);
  });

  it.each([
    ['Lodgment date', ['visa_lodged']],
    ['When did you lodge your visa?', ['visa_lodged']],
    ['Visa nomination granted', ['nomination_approved']],
    ['Section 56 response', ['further_info_provided']],
    ['s56 (reply)', ['further_info_provided']],
    ['RFI #2', ['further_info_requested']],
    ['Medicals and biometrics done', ['health_checks', 'biometrics']],
    ['Days to grant', []],
    ['s56 sent', []],
    ['s56 (due)', []],
  ])('reads %j as %j', (label, expected) => {
    expect(readStages(label)).toEqual(expected);
  });
});

describe('readStream', () => {
  it.each([
    ['186DE', 'DE'],
    ['Direct', 'DE'],
    ['Temporary Residence Transition (TRT)', 'TRT'],
    ['labor agreement stream', 'LA'],
    ['482 Labour Agreement', null],
    ['DE/TRT', null],
  ])('reads %j as %j', (text, expected) => {
    expect(readStream(text)).toBe(expected);
  });
});

describe('readState', () => {
  it.each([
    ['N.S.W.', 'NSW'],
    ['Perth, WA', 'WA'],
    ['regional south australia', 'SA'],
    ['NSW/VIC', null],
    ['Australia', null],
  ])('reads %j as %j', (text, expected) => {
    expect(readState(text)).toBe(expected);
  });
});

describe('readOccupation', () => {
  it.each([
    ['COOK', '351411'],
    ['Motor mechanic', '321211'],
    ['Dev - 261312', '261312'],
    ['Registered Nurse', null],
    ['Chef (999999)', null],
    ['351311 or 351411', null],
  ])('reads %j as %j', (text, expected) => {
    expect(readOccupation(text)).toBe(expected);
  });
});

describe('readAnswer', () => {
  it.each([
    ['Y', true],
    ['✅', true],
    ['FALSE', false],
    ['Off-shore', false],
    ['Regional', null],
  ])('reads %j as onshore: %j', (text, expected) => {
    expect(readAnswer(text, 'onshore')).toBe(expected);
  });
});

describe('isPlaceholder', () => {
  it.each([
    ['—', true],
    ['#N/A', true],
    ['Not yet granted', true],
    ['Granted', false],
    ['done', false],
  ])('reads %j as %j', (text, expected) => {
    expect(isPlaceholder(text)).toBe(expected);
  });
});
