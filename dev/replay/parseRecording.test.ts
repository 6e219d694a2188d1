import { parseRecording } from './parseRecording';

const HEADER = 'time_s,bx_ut,by_ut,bz_ut';
const SAMPLE = { timeSeconds: 0.5, field: { x: 1.25, y: -2, z: 30 }, position: undefined };

describe('parseRecording', () => {
  it.each([
    ['the plain format', `${HEADER}\n0.5,1.25,-2,30`],
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n0.5,1.25,-2,30\r\n`],
    ['semicolons and decimal commas', 'time_s;bx_ut;by_ut;bz_ut\n0,5;1,25;-2;30\n'],
    ['tabs', 'time_s\tbx_ut\tby_ut\tbz_ut\n0.5\t1.25\t-2\t30\n'],
    ['a title and empty rows', `Wall\n\n${HEADER}\n\n0.5,1.25,-2,30\n,,,\n`],
    ['reordered and extra columns', 'BZ_UT,note,time_s,bx_ut,by_ut\n30,"a, b",0.5,1.25,-2\n'],
    ['quotes, spaces, exponents and a true minus', `${HEADER}\n".5", 1.25 ,−2,3E+1\n`],
  ])('reads %s', (_, text) => {
    expect(parseRecording(text)).toEqual([SAMPLE]);
  });

  it('reads positions', () => {
    const [sample] = parseRecording(`${HEADER},x_m,y_m,z_m\n0,1,2,3,4,5,6\n`);
    expect(sample.position).toEqual({ x: 4, y: 5, z: 6 });
  });

  it.each(['NaN', '-inf', 'Infinity'])('passes %s on, for the measurement to reject', (cell) => {
    expect(parseRecording(`${HEADER}\n0,${cell},2,3\n`)[0].field.x).toBeNaN();
  });

  it('returns no samples for only a header', () => {
    expect(parseRecording(`${HEADER}\n`)).toEqual([]);
  });

  it.each([
    ['an empty file', '', 'line 1: the header must name'],
    ['a missing column', 'time_s,bx_ut,by_ut\n', 'line 1: the header must name'],
    ['a repeated column', `Wall\n${HEADER},bx_ut\n`, 'line 2: the header must name'],
    ['text in a cell', `Wall\n${HEADER}\n\n0,1,n/a,3\n`, 'line 4: by_ut is "n/a"'],
    ['a truncated row', `${HEADER}\n0,1,2,3\n1,1,2`, 'line 3: bz_ut is ""'],
    ['a hexadecimal number', `${HEADER}\n0,0x10,2,3\n`, 'line 2: bx_ut is "0x10"'],
    ['a number that overflows', `${HEADER}\n1e999,1,2,3\n`, 'line 2: time_s is "1e999"'],
    ['unquoted decimal commas', `${HEADER}\n0,5,1,25,2,3\n`, 'line 2: 6 cells, expected 4'],
    ['an unterminated quote', `${HEADER},note\n0,1,2,3,\n1,1,2,3,"a\n2,1,2,3,\n`, 'line 3: Quoted'],
  ])('names the line of %s', (_, text, message) => {
    expect(() => parseRecording(text)).toThrow(message);
  });

  it('ignores empty position columns unless they are required', () => {
    const [sample] = parseRecording(`${HEADER},x_m,y_m,z_m\n0,1,2,3,,,\n`);
    expect(sample).toEqual({ timeSeconds: 0, field: { x: 1, y: 2, z: 3 }, position: undefined });
  });

  it('names the position columns if they are required and missing', () => {
    expect(() => parseRecording(`${HEADER}\n`, true)).toThrow('x_m, y_m, z_m');
  });
});
