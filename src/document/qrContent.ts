import { strToU8 } from 'fflate';
import { z } from 'zod';

/** This many bytes make 121 modules per side. A phone camera rarely resolves a denser code. */
export const MAX_QR_BYTE_COUNT = 1000;

const WIFI_RESERVED_PATTERN = /[\\;,:"]/g;
/** `+` stays unescaped, because some scanners do not decode the address. */
const MAILTO_RESERVED_PATTERN = /[%?#&/=]/g;

const contentFieldsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['link', 'text', 'phone', 'email']), value: z.string().min(1) }),
  z.object({
    kind: z.literal('wifi'),
    /** The network name. */
    value: z.string().min(1),
    /** Empty for an open network. */
    password: z.string(),
    isHidden: z.boolean(),
  }),
]);

export const qrContentSchema = contentFieldsSchema.refine(
  fitsQrCode,
  `content must encode to at most ${MAX_QR_BYTE_COUNT} bytes`,
);

export type QrContent = z.infer<typeof contentFieldsSchema>;

export function fitsQrCode(content: QrContent): boolean {
  return encodeQrPayload(content).length <= MAX_QR_BYTE_COUNT;
}

/** Returns the UTF-8 bytes that a scanner reads. */
export function encodeQrPayload(content: QrContent): Uint8Array {
  return strToU8(formatPayload(content));
}

function formatPayload(content: QrContent): string {
  switch (content.kind) {
    case 'link':
    case 'text':
      return content.value;
    case 'phone':
      return `tel:${content.value}`;
    case 'email':
      return `mailto:${content.value.replace(MAILTO_RESERVED_PATTERN, encodeURIComponent)}`;
    case 'wifi': {
      const { value, password, isHidden } = content;
      const fields = [`T:${password ? 'WPA' : 'nopass'}`, `S:${escapeWifiField(value)}`];
      if (password) fields.push(`P:${escapeWifiField(password)}`);
      if (isHidden) fields.push('H:true');
      return `WIFI:${fields.join(';')};;`;
    }
  }
}

function escapeWifiField(text: string): string {
  return text.replace(WIFI_RESERVED_PATTERN, '\\$&');
}
