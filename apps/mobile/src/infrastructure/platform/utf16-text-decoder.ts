// Expo's TextDecoder throws for every encoding but UTF-8. Importing this module adds UTF-16, without
// the `fatal` and `stream` options, for libraries that read the global.

type ByteOrder = 'little-endian' | 'big-endian';

const BYTE_ORDERS_BY_LABEL = new Map<string, ByteOrder>([
  ['utf-16le', 'little-endian'],
  ['utf-16be', 'big-endian'],
]);

function decodeUtf16(input: AllowSharedBufferSource, byteOrder: ByteOrder): string {
  const view = ArrayBuffer.isView(input)
    ? new DataView(input.buffer, input.byteOffset, input.byteLength)
    : new DataView(input);
  let text = '';
  for (let offset = 0; offset + 1 < view.byteLength; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, byteOrder === 'little-endian'));
  }
  return text;
}

class Utf16TextDecoder extends TextDecoder {
  private readonly byteOrder: ByteOrder | undefined;

  constructor(label = 'utf-8', options?: TextDecoderOptions) {
    super(BYTE_ORDERS_BY_LABEL.has(label) ? 'utf-8' : label, options);
    this.byteOrder = BYTE_ORDERS_BY_LABEL.get(label);
  }

  override decode(input?: AllowSharedBufferSource, options?: TextDecodeOptions): string {
    if (input && this.byteOrder) return decodeUtf16(input, this.byteOrder);
    return super.decode(input, options);
  }
}

globalThis.TextDecoder = Utf16TextDecoder;

export {};
