import { formatNumber } from '../vector/numberFormat';

/** An attribute whose value is null is omitted. */
export type Attributes = Record<string, string | number | null>;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** Control characters and unpaired surrogates, which XML forbids even when they are escaped. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER_PATTERN, '')
    .replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

/** `content` is markup, and attribute values are not escaped: pass user text through `escapeXml`. */
export function formatElement(name: string, attributes: Attributes, content = ''): string {
  let startTag = name;
  for (const [key, value] of Object.entries(attributes)) {
    if (value === null) continue;
    startTag += ` ${key}="${typeof value === 'number' ? formatNumber(value) : value}"`;
  }
  return content === '' ? `<${startTag}/>` : `<${startTag}>${content}</${name}>`;
}
