import {
  decodeBase64,
  getShortId,
  parseActivityPacket,
  parseAdvertisedShortId,
} from './watch-protocol';

test.each([
  { bytes: [0, 0, 0, 0], state: 'calm', sequenceNumber: 0 },
  { bytes: [1, 128, 0, 0], state: 'low', sequenceNumber: 128 },
  { bytes: [2, 255, 0, 0], state: 'high', sequenceNumber: 255 },
])('parses the packet $bytes', ({ bytes, state, sequenceNumber }) => {
  expect(parseActivityPacket(Uint8Array.from(bytes))).toEqual({ state, sequenceNumber });
});

test('ignores every byte after the sequence number', () => {
  const packet = parseActivityPacket(Uint8Array.of(1, 5, 255, 255, 255));

  expect(packet).toEqual({ state: 'low', sequenceNumber: 5 });
});

test('decodes base64 with bytes above 127', () => {
  expect([...decodeBase64('Av8AAA==')]).toEqual([2, 255, 0, 0]);
});

test.each([
  ['CW4F2A91', '4F2A91'],
  [' cw4f2a91 ', '4F2A91'],
  ['CW4F2A9', null],
  ['CW4F2A911', null],
  ['Headphones', null],
  [null, null],
])('reads the local name %j as the short id %j', (localName, expectedShortId) => {
  expect(parseAdvertisedShortId(localName)).toBe(expectedShortId);
});

test.each([
  ['CW1-004F2A91', '4F2A91'],
  ['AA:BB:CC:DD:EE:FF', 'DDEEFF'],
  ['7-B', '00007B'],
])('derives from the hardware id %s the short id %s', (hardwareId, expectedShortId) => {
  expect(getShortId(hardwareId)).toBe(expectedShortId);
});
