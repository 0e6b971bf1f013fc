import { removeFormatCharacters } from '../formatCharacters';

const DIGIT = '[0-9\\u0660-\\u0669\\u06F0-\\u06F9\\u0966-\\u096F]';
const SPACE = '[ \\u00A0\\u202F]';
const CURRENCY_SIGN = '[$¢£¤¥\\u0E3F\\u20A0-\\u20C0]';
const CURRENCY_CODES =
  'USD|EUR|GBP|CHF|CAD|AUD|NZD|INR|JPY|CNY|MXN|BRL|ZAR|AED|SAR|EGP|NGN|KES|PHP|PKR|IDR|VND|SEK|NOK|DKK|PLN|CZK';
const CURRENCY_PREFIX = `(?:[A-Z]{0,2}${CURRENCY_SIGN}|${CURRENCY_CODES}|(?:Rs|Rp|RM|KSh|Fr|kr)\\.?)`;
const CURRENCY_SUFFIX = `(?:${CURRENCY_SIGN}|${CURRENCY_CODES}|(?:kr|zł|Kč|Ft|lei|TL|Rs|руб|грн|лв|đ|ريال|درهم|جنيه|[kp])\\.?)`;

/** "4", "4.20", "1,250.00", "1'250", ".99", and "5.-" or "50/-" for a whole amount. */
const NUMBER = `\\.?${DIGIT}+(?:[.,'’\\u066B\\u066C\\u00A0\\u202F]${DIGIT}+)*(?:[.,/][-–])?`;
/** Without a currency, "Table 2 150" is a name and a price. With one, "1 250 €" is one number. */
const SPACED_NUMBER = `(?:${DIGIT}{1,3} (?=${DIGIT}{3}(?!${DIGIT}))){0,3}${NUMBER}`;
const CURRENCY_AMOUNT = `(?:${CURRENCY_PREFIX}${SPACE}?${SPACED_NUMBER}|${SPACED_NUMBER}${SPACE}?${CURRENCY_SUFFIX})`;
const AMOUNT = `[-+−]?(?:${CURRENCY_AMOUNT}|${NUMBER})`;
const UNIT = `(?: ?/ ?[a-z]{1,8}| each| ea\\.?| pp| per [a-z]{1,8}| (?:${CURRENCY_CODES})|\\+)`;
/** "9 / 14", "5-8" and "$20 - $35". In "Combo 2 - 8", the dash only leads to the price. */
const AMOUNTS = `(?:${CURRENCY_AMOUNT} [-–] )?${AMOUNT}(?:(?: ?[/|] ?|[-–])${AMOUNT}){0,4}`;
const PRICE_START = `(?:^|[\\s…—]|\\.{2,}|[-–:](?=${CURRENCY_SIGN}))`;
const PRICE_PATTERN = new RegExp(`${PRICE_START}(${AMOUNTS}${UNIT}?)$`, 'i');

/** Bounds the pattern's backtracking on a long line of numbers. */
const MAX_PRICE_LENGTH = 60;
const SEPARATOR_PATTERN = /[\s\-–—:=_·…]/;

export interface PriceEntry {
  name: string;
  price: string;
}

/** Splits a paragraph that ends in a price. Returns null unless it has both a name and a price. */
export function parsePriceEntry(paragraph: string): PriceEntry | null {
  const entry = removeFormatCharacters(paragraph).trimEnd();
  const price = PRICE_PATTERN.exec(entry.slice(-MAX_PRICE_LENGTH))?.[1];
  if (!price || price.length === MAX_PRICE_LENGTH) return null;
  const name = trimSeparators(entry.slice(0, -price.length));
  return name === '' ? null : { name, price };
}

/** Removes what was typed to lead to the price, but not the period of an abbreviation. */
function trimSeparators(name: string): string {
  const isSeparator = (index: number) =>
    SEPARATOR_PATTERN.test(name.charAt(index)) ||
    (name[index] === '.' && (/[. ]/.test(name.charAt(index - 1)) || name[index + 1] === '.'));
  let end = name.length;
  while (isSeparator(end - 1)) end -= 1;
  return name.slice(0, end);
}
