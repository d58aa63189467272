import { deflateRawSync } from 'node:zlib';

import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { read, results } from './read';
import { workbook } from './workbook';

/** One part of 90 MB, whose header says that it is as small as it is packed. */
function lyingArchive() {
  const packed = deflateRawSync(Buffer.alloc(90 * 1024 * 1024, ' '), { level: 1 });
  const archive = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': packed }, { level: 0 }));
  archive.writeUInt16LE(8, 8);
  return archive;
}

describe('a file is refused whole, with the cause', () => {
  it.each([
    ['when empty', () => ' \n', /empty/],
    ['when it is a report', () => '%PDF-1.7', /Upload it as a lab report/],
    ['in UTF-16', () => Buffer.from(results('2024-01-15;TSH;2'), 'utf16le'), /CSV UTF-8/],
    ['without headings', () => '2024-01-15,TSH,2\n2024-02-15,TSH,3', /needs the headings/],
    [
      'under headings that say nothing',
      () => 'Date,A,B\n2024-01-15,TSH,2\n2024-01-15,Sodium,140',
      /needs the headings/,
    ],
    [
      'with an open quotation mark',
      () => results('2024-01-15;TSH;2', '2024-01-16;"TSH;2', '2024-01-17;TSH;2'),
      /row 3/,
    ],
    ['when its JSON is cut short', () => '{"resourceType":"Bun', /cut short/],
    ['when it is other JSON', () => '{"a":1}', /no FHIR Observations/],
    ['when a workbook is cut short', () => workbook({ A: [['Date']] }).slice(0, 300), /damaged/],
    ['past 20 MB', () => Buffer.alloc(20 * 1024 * 1024 + 1, 'a'), /larger than 20 MB/],
    ['past 100,000 rows', () => results('2024-01-15;TSH;2\n'.repeat(150_000)), /more than 100,000 values/],
    [
      'past 100,000 cells',
      () => `Date${',TSH'.repeat(101)}\n${`2024-01-15${',2'.repeat(101)}\n`.repeat(1000)}`,
      /more than 100,000 values/,
    ],
    ['when it unpacks to far more than it says', lyingArchive, /too large/],
    [
      'when one far cell makes its sheet vast',
      () => workbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      /too large/,
    ],
  ])('%s', async (_, file, cause) => {
    await expect(read(file())).rejects.toMatchObject({
      name: 'ImportError',
      message: expect.stringMatching(cause),
    });
  });
});
