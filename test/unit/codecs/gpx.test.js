import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import {MAX_GPX_BYTES, parseGpx, writeGpx} from '../../../src/codecs/gpx';
import {createHike} from '../../fakes/hikes';
import {assertProperty, createMutatedBytesArbitrary} from '../../support/propertyTest';

const POINT = '<trkpt lat="46.5" lon="13.75"><ele>1200.5</ele></trkpt>';
const TRACK = `<trk><name>Hütte</name><trkseg>${POINT}</trkseg></trk>`;
const EXPECTED_POINT = {latitude: 46.5, longitude: 13.75, altitudeM: 1200.5};
const EXPECTED_TRACKS = [{name: 'Hütte', segments: [[EXPECTED_POINT]]}];

const createDocument = (body, encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?>\n<gpx version="1.1">\n${body}\n</gpx>\n`;

const encodeText = (text, encoding = 'utf8') => new Uint8Array(Buffer.from(text, encoding));

const parseBody = body => parseGpx(encodeText(createDocument(body)));

describe('reads the same track from', () => {
  test.each([
    ['a plain file', createDocument(TRACK)],
    ['a file with a byte order mark', `\ufeff${createDocument(TRACK)}`],
    ['GPX 1.0 without a declaration', `<gpx version="1.0"><name>File</name>${TRACK}</gpx>`],
    ['prefixed elements', createDocument(TRACK).replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['Windows line ends', createDocument(TRACK).replaceAll('><', '>\r\n  <')],
    ['single quotes and spaces', createDocument(TRACK).replace(/[=]"(.*?)"/g, " = '$1' ")],
    ['decimal commas', createDocument(TRACK.replaceAll('.', ','))],
    ['a character reference', createDocument(TRACK.replace('ü', '&#252;'))],
    ['a combining accent', createDocument(TRACK.normalize('NFD'))],
    ['a name in CDATA', createDocument(TRACK.replace('Hütte', '<![CDATA[Hütte]]>'))],
    ['a file with a commented-out track', createDocument(`<!-- ${TRACK} -->${TRACK}`)],
    ['a file with a comment at its end', `${createDocument(TRACK)}<!-- 1 track -->`],
    ['a file that is padded with zeros', `${createDocument(TRACK)}\0\0\0`],
    ['empty segments', createDocument(TRACK.replace('<trkseg>', '<trkseg/><trkseg> </trkseg>$&'))],
    ['a file with an empty track', createDocument(`<trk><name>None</name></trk>${TRACK}`)],
    ['a track with a link', createDocument(TRACK.replace('<trkseg>', '<link><text/></link>$&'))],
    [
      'a file with extensions',
      createDocument(
        TRACK.replace('</trk>', `<extensions><x:name>No</x:name>${POINT}</extensions>$&`).replace(
          '<ele>',
          '<extensions><x:ele>5</x:ele></extensions>$&',
        ),
      ),
    ],
    [
      'a route',
      createDocument(`<rte><name>Hütte</name>${POINT.replaceAll('trkpt', 'rtept')}</rte>`),
    ],
    [
      'a file that has the name in its metadata',
      createDocument(`<metadata><name>Hütte</name></metadata><trk><trkseg>${POINT}</trkseg></trk>`),
    ],
  ])('%s', async (title, text) => {
    expect(await parseGpx(encodeText(text))).toEqual({tracks: EXPECTED_TRACKS, waypoints: []});
  });

  test.each([
    ['UTF-16', encodeText(`\ufeff${createDocument(TRACK, 'UTF-16')}`, 'utf16le')],
    ['UTF-8 that is declared as Latin-1', encodeText(createDocument(TRACK, 'ISO-8859-1'))],
    ['UTF-8 that is declared as UTF-16', encodeText(createDocument(TRACK, 'utf-16'))],
  ])('%s', async (title, bytes) => {
    expect((await parseGpx(bytes)).tracks).toEqual(EXPECTED_TRACKS);
  });
});

test('keeps the segments of a track apart', async () => {
  const {tracks} = await parseBody(`<trk>${`<trkseg>${POINT}</trkseg>`.repeat(2)}</trk>`);

  expect(tracks).toEqual([{name: null, segments: [[EXPECTED_POINT], [EXPECTED_POINT]]}]);
});

test.each(['', '<ele/>', '<ele>NaN</ele>'])('has no altitude for "%s"', async field => {
  const {waypoints} = await parseBody(`<wpt lon="-2" lat="-1">${field}</wpt>`);

  expect(waypoints).toMatchObject([{latitude: -1, longitude: -2, altitudeM: null}]);
});

test('reads the name, type and symbol of a waypoint', async () => {
  const fields = '<name> B &amp; B </name><sym>Lodge</sym><type>hut</type>';

  const {waypoints} = await parseBody(`<wpt lat="1" lon="2">${fields}</wpt>`);

  expect(waypoints).toMatchObject([{name: 'B & B', symbol: 'Lodge', type: 'hut'}]);
});

test('reports increasing progress on a long file', async () => {
  const text = createDocument(`<trk><trkseg>${POINT.repeat(2000)}</trkseg></trk>`);
  const fractions = [];

  await parseGpx(encodeText(text), {onProgress: fraction => fractions.push(fraction)});

  expect(fractions).toEqual(sortBy(fractions));
  expect(fractions.at(-1)).toBeGreaterThan(0.8);
});

describe('refuses', () => {
  test.each([
    ['an empty file', '', 'GPX_WRONG_FORMAT'],
    ['a KML file', '<kml><Document/></kml>', 'GPX_WRONG_FORMAT'],
    ['a web page that quotes GPX', `<html>${createDocument(TRACK)}</html>`, 'GPX_WRONG_FORMAT'],
    ['a file without its end', createDocument(TRACK).slice(0, -8), 'GPX_TRUNCATED'],
    ['mismatched tags', createDocument('<trk><trkseg></trk></trkseg>'), 'GPX_MALFORMED'],
    ['a point without a longitude', createDocument('<wpt lat="1"/>'), 'GPX_MALFORMED'],
    ['an empty latitude', createDocument('<wpt lat="" lon="1"/>'), 'GPX_MALFORMED'],
    ['an unclosed style element', createDocument('<desc><style></desc>'), 'GPX_MALFORMED'],
    ['very deep nesting', createDocument('<a>'.repeat(100_000)), 'GPX_MALFORMED'],
  ])('%s', async (title, text, expectedCode) => {
    await expect(parseGpx(encodeText(text))).rejects.toMatchObject({code: expectedCode});
  });

  test('a file that ends inside a character as truncated', async () => {
    const bytes = encodeText('<gpx><trk><name>Hü').slice(0, -1);

    await expect(parseGpx(bytes)).rejects.toMatchObject({code: 'GPX_TRUNCATED'});
  });

  test('a latitude above 90 with its line number', async () => {
    await expect(parseBody('<wpt lat="91" lon="1"/>')).rejects.toMatchObject({
      details: {lineNumber: 3},
    });
  });

  test.each([
    {title: 'invalid UTF-8', encoding: 'UTF-8', name: 'Hütte'},
    {title: 'Latin-1', encoding: 'ISO-8859-1', name: 'Hütte'},
    {title: 'Shift JIS', encoding: 'SHIFT_JIS', name: '\x8e\x52'},
    {title: 'ISO-2022-JP', encoding: 'ISO-2022-JP', name: '\x1b$B;3\x1b(B'},
    {title: 'UTF-16 without a mark', encoding: 'UTF-16', name: 'Hut', byteEncoding: 'utf16le'},
  ])('$title by name', async ({encoding, name, byteEncoding = 'latin1'}) => {
    const bytes = encodeText(createDocument(TRACK.replace('Hütte', name), encoding), byteEncoding);

    await expect(parseGpx(bytes)).rejects.toMatchObject({
      code: 'GPX_UNSUPPORTED_ENCODING',
      details: {encoding},
    });
  });

  test('a file above the size limit', async () => {
    await expect(parseGpx(new Uint8Array(MAX_GPX_BYTES + 1))).rejects.toMatchObject({
      code: 'GPX_TOO_LARGE',
    });
  });
});

test('reads or refuses every damaged file', () =>
  assertProperty(
    fc.asyncProperty(
      createMutatedBytesArbitrary(fc.constant(encodeText(createDocument(TRACK)))),
      async bytes => {
        await parseGpx(bytes).catch(error => expect(error.code).toMatch(/^GPX_/));
      },
    ),
    1000,
  ));

describe('writeGpx', () => {
  const readWrittenGpx = async content => parseGpx(encodeText(await writeGpx(content)));

  test('writes a file that reads to the same tracks and waypoints', async () => {
    const segments = [1, 2].map(seed => createHike({pointCount: 50, seed}));
    const content = {
      tracks: [{name: 'Day 1', segments}],
      waypoints: [{...EXPECTED_POINT, altitudeM: null, name: 'Hut', type: 'hut', symbol: null}],
    };

    expect(await readWrittenGpx(content)).toEqual(content);
  });

  test.each([
    ['</name><b>&amp; "Šč" ]]> 🏔', '</name><b>&amp; "Šč" ]]> 🏔'],
    ['bell\u0007', 'bell\ufffd'],
  ])('keeps the name %j as text', async (name, expectedName) => {
    const {tracks} = await readWrittenGpx({tracks: [{...EXPECTED_TRACKS[0], name}], waypoints: []});

    expect(tracks[0].name).toBe(expectedName);
  });

  test('writes the time of a point in UTC', async () => {
    const waypoints = [{...EXPECTED_POINT, fixedAt: Date.UTC(2026, 6, 4, 9, 30)}];

    expect(await writeGpx({tracks: [], waypoints})).toContain('<time>2026-07-04T09:30:00.000Z<');
  });
});
