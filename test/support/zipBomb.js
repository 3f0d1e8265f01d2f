/** The same zip, with a directory that says its last entry inflates to ten bytes. */
export function claimingTenBytes(zip) {
  const bytes = Buffer.from(zip);
  const sizeField = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(10, sizeField);
  return new Uint8Array(bytes);
}
