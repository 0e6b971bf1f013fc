import { strToU8 } from 'fflate';

import { fitsQrCode, MAX_QR_BYTE_COUNT, type QrContent } from '../../document/qrContent';
import { convertToAsciiDigits } from '../../text/localDigits';

const MAX_NETWORK_NAME_BYTE_COUNT = 32;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 64;

/** Zero-width spaces and direction marks, which text copied from contacts or a chat contains. */
const INVISIBLE_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
/** Also matches a scheme that lacks a letter, its colon or a slash. The group is its `s`. */
const WEB_SCHEME_PATTERN = /^(?:ht+|tt)p(s?)(?::\/{0,3}|\/\/)/i;
const APP_SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:\/\/./i;
const HOST_PATTERN = /^[\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)+$/u;
const EMAIL_PATTERN = /^([^\s,;:@<>"()]+)@(.+)$/;
/** Brackets or quotes around an address that was copied from a sentence. */
const ENCLOSED_PATTERN = /^[(<["“«](.+)[)>\]"”»]$/;
const FINAL_PUNCTUATION_PATTERN = /[.,;!]$/;
/** The trunk prefix in "+44 (0)20", which is not dialed after a country code. */
const TRUNK_PREFIX_PATTERN = /^\(?((?:\+|00)\s*\d+)[\s).-]*\(0\)/;
/** A slash after an area code is a separator. After this many digits, it starts a second number. */
const SECOND_NUMBER_PATTERN = /^(\D*\d){7}.*\//;
const PHONE_SEPARATOR_PATTERN = /[\s()./\u2010-\u2015-]/g;
const PHONE_PATTERN = /^\+?\d{3,17}$/;

/** The fields of the form, as typed. Only Wi-Fi uses `password` and `isHidden`. */
export interface QrInput {
  kind: QrContent['kind'];
  value: string;
  password: string;
  isHidden: boolean;
}

/** `message` is in the user's words. */
type ParsedQrInput =
  | { content: QrContent; error?: never }
  | { content?: never; error: { field: 'value' | 'password'; message: string } };

export function parseQrInput(input: QrInput): ParsedQrInput {
  const result = parseFields(input);
  if (result.error || fitsQrCode(result.content)) return result;
  const limit = MAX_QR_BYTE_COUNT.toLocaleString('en-US');
  return createError(
    `Too long for a QR code. It holds ${limit} characters, or fewer with accents, emoji or other alphabets.`,
  );
}

function parseFields(input: QrInput): ParsedQrInput {
  switch (input.kind) {
    case 'link':
      return parseLink(cleanAddress(input.value));
    case 'text':
      return parseText(input.value.trim());
    case 'phone':
      return parsePhoneNumber(cleanText(input.value));
    case 'email':
      return parseEmailAddress(cleanAddress(revertSmartPunctuation(input.value)));
    case 'wifi':
      return parseNetwork(input);
  }
}

function parseLink(text: string): ParsedQrInput {
  if (/\s/.test(text)) return createError("A link can't contain spaces.");
  const scheme = WEB_SCHEME_PATTERN.exec(text);
  if (!scheme && APP_SCHEME_PATTERN.test(text)) return { content: { kind: 'link', value: text } };
  // An address that was copied from a browser has a scheme, and may really end with a period.
  const address = text.replace(scheme ? WEB_SCHEME_PATTERN : FINAL_PUNCTUATION_PATTERN, '');
  const [authority = ''] = address.split(/[/?#]/);
  if (authority.includes('@')) return createError('For an email address, choose Email.');
  if (!HOST_PATTERN.test(authority.replace(/:\d+$/, ''))) {
    return createError('Enter a web address, such as example.com/menu.');
  }
  const origin = `http${scheme?.[1] ?? 's'}://${authority}`.toLowerCase();
  return { content: { kind: 'link', value: origin + address.slice(authority.length) } };
}

function parseText(text: string): ParsedQrInput {
  if (text === '') return createError('Enter the text that the code shows.');
  return { content: { kind: 'text', value: text.normalize('NFC') } };
}

function parsePhoneNumber(text: string): ParsedQrInput {
  const number = convertToAsciiDigits(text.normalize('NFKC'))
    .replace(/^tel:\s*/i, '')
    .replace(TRUNK_PREFIX_PATTERN, '$1');
  const value = number.replace(PHONE_SEPARATOR_PATTERN, '');
  return PHONE_PATTERN.test(value) && !SECOND_NUMBER_PATTERN.test(number)
    ? { content: { kind: 'phone', value } }
    : createError('Enter one phone number in digits, such as +1 202 555 0142.');
}

function parseEmailAddress(text: string): ParsedQrInput {
  // Mail apps copy an address as "Name <address>".
  const address = /^[^<]*<([^<]+)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '');
  const [, localPart, domain = ''] =
    EMAIL_PATTERN.exec(address.replace(FINAL_PUNCTUATION_PATTERN, '')) ?? [];
  return HOST_PATTERN.test(domain)
    ? { content: { kind: 'email', value: `${localPart}@${domain.toLowerCase()}` } }
    : createError('Enter one email address, such as hello@example.com.');
}

function parseNetwork(input: QrInput): ParsedQrInput {
  const value = cleanText(input.value);
  // A WPA passphrase is ASCII, so a curly quote or a dash can only be the keyboard's substitution.
  const password = revertSmartPunctuation(cleanText(input.password));
  if (value === '') return createError('Enter the name of the network.');
  if (strToU8(value).length > MAX_NETWORK_NAME_BYTE_COUNT) {
    return createError('This is too long to be a network name.');
  }
  if (
    password &&
    (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH)
  ) {
    return createError(
      `A Wi-Fi password has ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
      'password',
    );
  }
  return { content: { kind: 'wifi', value, password, isHidden: input.isHidden } };
}

function cleanText(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').trim();
}

function cleanAddress(text: string): string {
  return cleanText(text).replace(ENCLOSED_PATTERN, '$1');
}

function revertSmartPunctuation(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replaceAll('—', '--');
}

function createError(message: string, field: 'value' | 'password' = 'value'): ParsedQrInput {
  return { error: { field, message } };
}
