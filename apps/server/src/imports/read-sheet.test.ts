import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { describe, expect, it, onTestFinished } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readSheet } from './read-sheet';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from './sheet-limits';

const LODGED = { stage: 'visa_lodged', date: '2025-02-06' };
const GRANTED = { stage: 'visa_granted', date: '2026-01-19' };

async function readContent(content, { name = 'sheet.csv', dateOrder } = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'sheet-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, name), content);
  return readSheet(join(directory, name), { today: '2027-01-08', dateOrder });
}

/** Reads a sheet with one valid row, plus or overridden by `cells`. */
function readCells(cells, options) {
  const row = { stream: 'TRT', visa_lodged: '6/2/25', ...cells };
  const lines = [Object.keys(row), Object.values(row)].map((texts) => `"${texts.join('","')}"`);
  return readContent(lines.join('\n'), options);
}

describe('readSheet file forms', () => {
  it.each([
    ['enum names', 'stream,occupation,visa_lodged,visa_granted\nTRT,351411,2025-02-06,2026-01-19'],
    [
      'a title and empty rows',
      'Our group; all welcome\r\n,,,\r\nVisa stream ,Job title,Applied,Grant date\r\n,,,\r\nTransition,cook,6-Feb-25,"Jan 19, 2026"\r\n',
    ],
    [
      'semicolons and a BOM',
      '\ufeffsep=;\nSTREAM;ANZSCO;LODGED;GRANTED\ntrt;351.411;06.02.2025;19.01.2026',
    ],
    [
      'tabs and old Mac line ends',
      'stream\toccupationCode\tvisaLodgedAt\tgrantedAt\rTRT\t351411.0\t2025-02-06 00:00:00\t46041\r',
    ],
    ['a repeated header', 'stream,lodged\nlodged,stream,job,granted\n6/2/25,TRT,Cook,19/1/26'],
    [
      'a decision date',
      'stream,job,lodged,outcome,decision date\nTRT,Cook,6/2/25,Approved,19/1/26',
    ],
    ['a yes beside the date', 'stream,job,lodged,Granted?,Grant date\nTRT,Cook,6/2/25,Yes,19/1/26'],
  ])('reads a sheet with %s', async (_, content) => {
    expect(await readContent(content)).toMatchObject({
      cases: [{ stream: 'TRT', occupationCode: '351411', milestones: [LODGED, GRANTED] }],
      refused: [],
      skipped: [],
      ignoredColumns: [],
    });
  });

  it('reads every tab of a workbook that has a header', async () => {
    const dateCell = { value: new Date('2025-02-06'), format: 'mm/dd/yyyy' };
    const workbook = await writeExcelFile([
      { sheet: 'About', data: [['Add your own row']] },
      { sheet: 'Waiting', data: [['Stream', 'Lodged'], [], ['DE', dateCell]] },
      {
        sheet: 'Done',
        data: [
          ['Lodged', 'Granted', 'Stream'],
          ['6/2/25', '19/1/26', 'LA'],
        ],
      },
    ]).toBuffer();
    expect(await readContent(workbook, { name: 'sheet.XLSX' })).toMatchObject({
      cases: [
        { tab: 'Waiting', row: 3, milestones: [LODGED] },
        { tab: 'Done', row: 2, milestones: [LODGED, GRANTED] },
      ],
      ignoredTabs: ['About'],
    });
  });

  it('reads titles under a row of group names', async () => {
    const { cases } = await readContent(
      ',Nomination,,Visa,\nStream,Lodged,Granted,Lodged,Granted\nDE,1/2/25,3/2/25,6/2/25,',
    );
    expect(cases[0].milestones.map(({ stage }) => stage)).toEqual([
      'nomination_lodged',
      'nomination_approved',
      'visa_lodged',
    ]);
  });
});

describe('readSheet cells', () => {
  it('reads the optional columns', async () => {
    const { cases } = await readCells({
      Ref: 'A7',
      'State/Territory': 'Hobart',
      'Onshore/Offshore': 'Offshore',
      'Regional?': 'No',
      accredited: '✓',
      priority_sector: 'N/A',
      Timestamp: '7/2/2025 9:15:00',
      'Last updated': '1/6/25',
    });
    expect(cases).toMatchObject([
      {
        reference: 'A7',
        state: 'TAS',
        onshore: false,
        regional: false,
        accredited: true,
        prioritySector: null,
        created: '2025-02-07',
        updated: '2025-06-01',
      },
    ]);
  });

  it('reads repeated request columns', async () => {
    const { cases } = await readContent('stream,lodged,s56,s56,RFI 3\nDE,6/2/25,1/5/25,1/6/25,-');
    expect(cases[0].milestones.map(({ date }) => date)).toEqual([
      '2025-02-06',
      '2025-05-01',
      '2025-06-01',
    ]);
  });

  it('names the columns that it ignores', async () => {
    const { ignoredColumns } = await readCells({ Name: 'A', '482 granted': '1/1/22' });
    expect(ignoredColumns).toEqual(['Name', '482 granted']);
  });

  it.each([
    { granted: 'Pending' },
    { status: 'Nomination approved' },
    { status: 'Awaiting grant' },
    { status: 'BVA granted' },
  ])('keeps the case open with %j', async (cells) => {
    expect(await readCells(cells)).toMatchObject({
      cases: [{ milestones: [LODGED] }],
      skipped: [],
    });
  });

  it.each([
    { Medicals: 'done' },
    { occupation: 'Nurse' },
    { state: 'Outback' },
    { regional: 'maybe' },
  ])('skips and reports %j', async (cells) => {
    expect(await readCells(cells)).toMatchObject({
      cases: [{ occupationCode: null, state: null, regional: null, milestones: [LODGED] }],
      skipped: [{ row: 2, message: expect.stringContaining('Cell C2') }],
    });
  });

  it.each([
    [{ granted: '1/1/25' }, "can't be before"],
    [{ granted: '✅' }, 'Cell C2'],
    [{ granted: '1/1/28' }, 'in the future'],
    [{ visa_lodged: '31/4/25' }, "isn't in the calendar"],
    [{ visa_lodged: 'May 2025' }, 'needs a day'],
    [{ visa_lodged: 'TBA' }, 'no nomination or visa lodgement'],
    [{ stream: '190' }, 'not a 186 stream'],
    [{ stream: '' }, 'no stream'],
    [{ occupation: 'Cook (351499)' }, 'not an ANZSCO occupation code'],
    [{ status: 'Granted, no s56' }, 'no outcome date'],
    [{ status: 'Granted no s56' }, 'no outcome date'],
    [{ status: 'Finalised' }, 'no outcome date'],
    [{ status: 'Refused', granted: '19/1/26' }, 'another outcome'],
  ])('refuses the row with %j', async (cells, cause) => {
    expect(await readCells(cells)).toMatchObject({
      cases: [],
      refused: [{ row: 2, message: expect.stringContaining(cause) }],
    });
  });

  it('refuses a row that an unquoted separator has shifted', async () => {
    const { refused } = await readContent('stream,notes,lodged\nDE,sent,5/2/25,6/2/25');
    expect(refused[0].message).toContain('more cells than the header');
  });
});

describe('readSheet date order', () => {
  const MONTH_FIRST = 'stream,lodged,granted\nDE,2/6/25,\nDE,2/6/25,1/19/26';

  it('refuses the file, naming the cell and the option', async () => {
    await expect(readContent(MONTH_FIRST)).rejects.toThrow(/Cell C3.*--dates mdy\|dmy/);
  });

  it('refuses the file if a title says that its dates are month first', async () => {
    await expect(readCells({ 'Granted (MM/DD/YYYY)': '1/2/2026' })).rejects.toThrow('--dates');
  });

  it('reads every date month first with mdy', async () => {
    const { cases } = await readContent(MONTH_FIRST, { dateOrder: 'mdy' });
    expect(cases).toMatchObject([{ milestones: [LODGED] }, { milestones: [LODGED, GRANTED] }]);
  });

  it('refuses only that row with dmy', async () => {
    const reading = await readContent(MONTH_FIRST, { dateOrder: 'dmy' });
    expect(reading).toMatchObject({ cases: [{ row: 2 }], refused: [{ row: 3 }] });
  });

  it('refuses the row even if the date in the other order is optional', async () => {
    const reading = await readCells({ medicals: '6/19/25' }, { dateOrder: 'dmy' });
    expect(reading).toMatchObject({ cases: [], refused: [{ row: 2 }] });
  });
});

describe('readSheet refused files', () => {
  it.each([
    ['an empty file', 'a.csv', () => '', 'No header'],
    ['an unclosed quote', 'a.csv', () => 'stream,lodged\nDE,"6/2/25\nDE,6/2/25', 'Row 2'],
    ['a legacy workbook', 'a.xls', () => '', 'Save the sheet as xlsx'],
    ['a damaged workbook', 'a.xlsx', () => 'stream,lodged', 'not a readable xlsx'],
    [
      'a distant cell',
      'a.xlsx',
      () => zipSync({ 'a.xml': Buffer.from('<c s="1" r="XFD9999"><v>1</v></c>') }),
      '10,000,000 cells',
    ],
    ['too many bytes', 'a.csv', () => Buffer.alloc(MAX_FILE_BYTES + 1), 'limit of 25 MB'],
    [
      'too many rows',
      'a.csv',
      () => `stream,lodged${'\nDE,'.repeat(MAX_ROW_COUNT)}`,
      '200,000 rows',
    ],
    [
      'too many unpacked bytes',
      'a.xlsx',
      () => zipSync({ 'a.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 }),
      'limit of 100 MB',
    ],
  ])('refuses %s', async (_, name, createContent, cause) => {
    await expect(readContent(createContent(), { name })).rejects.toThrow(cause);
  });
});

describe('readSheet encodings', () => {
  it('reads the UTF-16 of Excel\'s "Unicode text"', async () => {
    const content = Buffer.from('\ufeffstream\tlodged\r\nTRT\t6/2/25\r\n', 'utf16le');
    expect((await readContent(content)).cases).toMatchObject([{ milestones: [LODGED] }]);
  });

  it('reads a Windows-1252 row with an accented name and an en dash', async () => {
    const content = Buffer.from(
      'name,ref,stream,lodged,granted\nZo\xeb,\x96,TRT,6/2/25,\x96',
      'latin1',
    );
    expect((await readContent(content)).cases).toMatchObject([
      { reference: null, milestones: [LODGED] },
    ]);
  });

  it('names the encoding when it makes a cell unreadable', async () => {
    const { refused } = await readContent(Buffer.from('stream,lodged\nTRT,6/2/25\xa0', 'latin1'));
    expect(refused[0].message).toContain('not UTF-8');
  });
});

describe('readSheet symbols', () => {
  it.each(['########', '🎉'])('refuses a row whose grant is %j', async (granted) => {
    expect(await readCells({ granted })).toMatchObject({ cases: [], refused: [{ row: 2 }] });
  });

  it('ignores an accent in an occupation title', async () => {
    const { cases } = await readCells({ occupation: 'Café or Restaurant Manager' });
    expect(cases[0].occupationCode).toBe('141111');
  });
});
