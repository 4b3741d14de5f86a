import { Buffer } from 'node:buffer';

/** Sets a 32-bit field of every central directory header. */
export function editDirectory(zipBytes, fieldOffset, value) {
  const bytes = Buffer.from(zipBytes);
  for (let start = 0; (start = bytes.indexOf('PK\x01\x02', start + 1)) > 0;) {
    bytes.writeUInt32LE(value, start + fieldOffset);
  }
  return bytes;
}

export function addZip64EndRecord(zipBytes, entryCount) {
  const recordOffset = zipBytes.length - 22;
  const endRecord = Buffer.from(zipBytes.subarray(recordOffset));
  const record = Buffer.alloc(76);
  record.write('PK\x06\x06');
  record.writeUInt32LE(entryCount, 32);
  record.writeUInt32LE(endRecord.readUInt32LE(12), 40);
  record.writeUInt32LE(endRecord.readUInt32LE(16), 48);
  record.write('PK\x06\x07', 56);
  record.writeUInt32LE(recordOffset, 64);
  return Buffer.concat([
    zipBytes.subarray(0, recordOffset),
    record,
    endRecord.fill(0xff, 8, 20),
  ]);
}
