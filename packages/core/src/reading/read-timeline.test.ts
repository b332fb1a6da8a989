import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findDateError } from '../case/milestone-rules';
import { MAX_PASTE_LENGTH, readTimeline } from './read-timeline';

const TODAY = '2027-01-08';

function listMilestones(text) {
  return readTimeline(text, TODAY).milestones.map(({ stage, date }) => `${stage} ${date}`);
}

// The texts are invented, and their results are model-labelled.
describe('readTimeline layouts', () => {
  it.each([
    'Nomination lodged: 04/02/2025\nVisa lodged: 06/02/2025\nGrant: 09/01/2026 🎉',
    'Nom 4 Feb 25 || Applied 6th Feb 25 || No RFI || PR granted Jan 9, 2026',
    '4.2.2025 - nomination submitted\r\n2025-02-06 - visa filed\r\n9-Jan-2026 - direct grant',
    'Nom lodged 4/2/25 Visa lodged 6/2/25 Granted 9/1/26 (11 months)',
    'Nomination lodged\n4 February 2025\nVisa lodged\n6 February 2025\nGranted\n9 January 2026',
    '186 DE\n4 Feb 2025\nNomination lodged\n6 Feb 2025\nVisa lodged\n9 Jan 2026\nGranted',
    '| Nomination | 2025-02-04 |\n|---|---|\n| Application | 2025-02-06 |\n| Grant | 2026-01-09 |',
    "[b]Nomination[/b] 4 Feb '25 -> visa 6 Feb '25 -> grant Fri 9 Jan '26 10:30am",
    '1. Nominated 4/2/25\n2. DOL 6/2/25\n3. Finally granted on the 9th of January 2026!',
  ])('reads %j', (text) => {
    expect(readTimeline(text, TODAY)).toMatchObject({
      milestones: [
        { stage: 'nomination_lodged', date: '2025-02-04' },
        { stage: 'visa_lodged', date: '2025-02-06' },
        { stage: 'visa_granted', date: '2026-01-09' },
      ],
      unread: [],
    });
  });
});

describe('readTimeline labels in context', () => {
  it.each([
    ['Nom & visa lodged 4/2/25', ['nomination_lodged 2025-02-04', 'visa_lodged 2025-02-04']],
    [
      'Nom 4/2/25, visa lodged same day',
      ['nomination_lodged 2025-02-04', 'visa_lodged 2025-02-04'],
    ],
    [
      'Nom lodged 4/2/25, granted 5/6/25',
      ['nomination_lodged 2025-02-04', 'nomination_approved 2025-06-05'],
    ],
    ['ACS applied 2/1/25, approved 3/3/25', ['skills_assessment 2025-03-03']],
    ['EA +ve 11-Oct-2024', ['skills_assessment 2024-10-11']],
    [
      'Nomination:\n- Lodged: 3/2/25\n- Granted: 9/12/25\nVisa:\n- Lodged: 5/2/25\n- Approved: 10/12/25',
      [
        'nomination_lodged 2025-02-03',
        'visa_lodged 2025-02-05',
        'nomination_approved 2025-12-09',
        'visa_granted 2025-12-10',
      ],
    ],
    [
      'Lodged 3/4/25; s56 (PCC, form 80) 12/1/26; submitted 20/1/26; 2nd s56 for medicals 3/3/26',
      [
        'visa_lodged 2025-04-03',
        'further_info_requested 2026-01-12',
        'further_info_provided 2026-01-20',
        'further_info_requested 2026-03-03',
      ],
    ],
    ['Lodged 3/2/25\nNomination refused 5/9/25', ['visa_lodged 2025-02-03', 'refused 2025-09-05']],
    [
      'Nomination lodged 1/2/24, nomination refused 5/9/24, nomination lodged 1/11/24',
      ['nomination_lodged 2024-11-01'],
    ],
    [
      '482 visa\nNomination lodged: 1/2/22\nMedicals: 3/3/22\n\n186 TRT\nLodged: 4/5/25',
      ['visa_lodged 2025-05-04'],
    ],
  ])('reads %j', (text, expected) => {
    expect(listMilestones(text)).toEqual(expected);
  });

  it.each([
    ['482 granted 14/02/2026'],
    ['Granted 14/02/2026 (482)'],
    ['Bridging visa granted 6/2/25'],
    ['Bridging visa A', 'granted 6/2/25'],
    ['BVB applied 1/8/25', 'Granted 5/8/25'],
    ['Medicare applied 5/4/25', 'rejected 9/4/25'],
    ['EOI submitted 5 Nov 2024'],
    ['AFP check 1 Oct 2025'],
    ['Further assessment 5/1/26'],
    ['Skills assessment refused 1/5/25'],
    ['Medicals booked 1/5/25'],
    ['Medicals 3-5 June 2025'],
    ['Expected grant 1/6/26'],
    ['Grant: not yet as of 1/1/26'],
    ['Approved 5/6/26'],
    ['Visa lodged 7/2/25'],
  ])('leaves %j unread', (...lines) => {
    expect(readTimeline(['Lodged 6/2/25', ...lines].join('\n'), TODAY)).toEqual({
      milestones: [{ stage: 'visa_lodged', date: '2025-02-06' }],
      incomplete: [],
      unread: lines,
    });
  });

  it.each([
    'Grant: ???',
    'Grant date:',
    'Grant ⏳',
    'Grant: XX/XX/XXXX',
    'Medical: N/A',
    'No s56 yet',
  ])('reads %j as a stage that has not happened', (text) => {
    expect(readTimeline(text, TODAY)).toEqual({ milestones: [], incomplete: [], unread: [] });
  });
});

describe('readTimeline details', () => {
  it.each([
    [
      '186 ENS DE // Accountant // Sydney',
      { stream: 'DE', occupationCode: '221111', state: 'NSW' },
    ],
    [
      'Applied 12/6/25 (TRT, onshore, Cook, WA)',
      { stream: 'TRT', occupationCode: '351411', state: 'WA', onshore: true },
    ],
    [
      'Location: Regional QLD\nAccredited sponsor: No',
      { state: 'QLD', regional: true, accredited: false },
    ],
    ['261312 Software Dev', { occupationCode: '261312' }],
    ['Direct grant 5/5/26', {}],
    ['DE or TRT?', {}],
    ['I act as a cook', {}],
  ])('reads %j', (text, expected) => {
    const { milestones, incomplete, unread, ...details } = readTimeline(text, TODAY);
    expect(details).toEqual(expected);
  });

  it('reports a second value of a field', () => {
    expect(readTimeline('NSW | VIC', TODAY)).toMatchObject({ state: 'NSW', unread: ['VIC'] });
  });
});

describe('readTimeline incomplete dates', () => {
  it.each([
    ['Medicals in October 2025', 'missing_day'],
    ['Medicals 3 March', 'missing_year'],
    ['Medicals 3 March 10:30', 'missing_year'],
    ['Medicals done', 'missing_date'],
    ['Medicals 30/2/25', 'not_in_calendar'],
    ['Medicals 4/13/25', 'wrong_order'],
    ['Medicals 3/3/28', 'out_of_range'],
    ['Medicals ~3/3/26', 'unreadable'],
    ['Medicals today', 'unreadable'],
  ])('asks for the date of %j', (text, reason) => {
    expect(readTimeline(text, TODAY)).toMatchObject({
      milestones: [],
      incomplete: [{ stage: 'health_checks', text, reason }],
      unread: [text],
    });
  });

  it('doubts the other numeric dates beside a month-first one', () => {
    expect(readTimeline('Medicals 5/2/25, lodged 4/13/25', TODAY).incomplete[0]).toMatchObject({
      reason: 'ambiguous_order',
      message: 'This could be 5 Feb 2025 or 2 May 2025.',
    });
  });
});

describe('readTimeline limits', () => {
  it('refuses text past the length limit', () => {
    expect(readTimeline('a'.repeat(MAX_PASTE_LENGTH + 1), TODAY).error).toContain('5,000');
  });

  it.each(['1', '1/', '1 ', ' ', '(', 'a', 'a.', 'a,', 'may ', 'nom+', '1/1/25 ', '\ufdfa'])(
    'finds no milestone in %j repeated to the length limit',
    (unit) => {
      expect(listMilestones(unit.repeat(MAX_PASTE_LENGTH / unit.length))).toEqual([]);
    },
  );

  it('returns only valid dates for any text', () => {
    const fragment = fc.constantFrom(
      ...'lodged|granted|nom|s56|482|Chef|Mar|3|31|25|2025|3/4/25|same day'.split('|'),
      ...' \n/-.,:()+',
    );
    const unit = fc.oneof(fragment, fc.constant(' '), fc.string({ unit: 'binary', maxLength: 1 }));
    fc.assert(
      fc.property(fc.array(unit, { maxLength: 200, size: 'max' }), (units) => {
        const { milestones } = readTimeline(units.join(''), TODAY);
        expect(milestones.filter(({ date }) => findDateError(date, TODAY))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('readTimeline questions and replies', () => {
  it.each([
    ['Onshore: No', { onshore: false }],
    ['Offshore? no', { onshore: true }],
    ['Onshore/Offshore: Onshore', { onshore: true }],
    ['Onshore - no s56', { onshore: true }],
    ['Regional area: ❌', { regional: false }],
    ['Regional - N / Accredited sponsor: Y', { regional: false, accredited: true }],
    ['Priority: yes', { prioritySector: true }],
    ['Regional: N/A\nAccredited: unknown\nOnshore:', {}],
  ])('reads %j', (text, expected) => {
    expect(readTimeline(text, TODAY)).toEqual({
      ...expected,
      milestones: [],
      incomplete: [],
      unread: [],
    });
  });
});
