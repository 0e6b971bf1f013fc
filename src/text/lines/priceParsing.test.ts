import { parsePriceEntry } from './priceParsing';

test.each([
  ['Flat white 4.20', 'Flat white', '4.20'],
  ['Tea $3', 'Tea', '$3'],
  ['Tea \u200E$3\u200B', 'Tea', '$3'],
  ['Tea $ 3 ', 'Tea', '$ 3'],
  ['Cake 4,50 €', 'Cake', '4,50 €'],
  ['Total $1,250.00', 'Total', '$1,250.00'],
  ['Total: 1 250,00 €', 'Total', '1 250,00 €'],
  ['Soup - 6', 'Soup', '6'],
  ['Soup—6', 'Soup', '6'],
  ['Soup:$6', 'Soup', '$6'],
  ['Soup-$6', 'Soup', '$6'],
  ['Pizza 9 / 14', 'Pizza', '9 / 14'],
  ['Haircut £20–£35', 'Haircut', '£20–£35'],
  ['Haircut $20 - $35', 'Haircut', '$20 - $35'],
  ['Combo 2 - $8', 'Combo 2', '$8'],
  ['Combo 2 - 8.50', 'Combo 2', '8.50'],
  ['Table 2 150', 'Table 2', '150'],
  ['Scone.....3', 'Scone', '3'],
  ['Scone . . . 3', 'Scone', '3'],
  ['Scone…3', 'Scone', '3'],
  ['Scone\t3', 'Scone', '3'],
  ['Steak 12 oz. 24', 'Steak 12 oz.', '24'],
  ['Discount -$15.00', 'Discount', '-$15.00'],
  ['Tutoring $40/hr', 'Tutoring', '$40/hr'],
  ['Cookies 50p each', 'Cookies', '50p each'],
  ['Thali Rs. 250/-', 'Thali', 'Rs. 250/-'],
  ['Fondue CHF 28.–', 'Fondue', 'CHF 28.–'],
  ['Açaí R$ 12,90', 'Açaí', 'R$ 12,90'],
  ['PIEROGI 24 ZŁ', 'PIEROGI', '24 ZŁ'],
  ['قهوة ١٢', 'قهوة', '١٢'],
])('splits %j into a name and a price', (paragraph, name, price) => {
  expect(parsePriceEntry(paragraph)).toEqual({ name, price });
});

test.each([
  '',
  'Coffee',
  '4.20',
  '$ 3',
  'Vitamin B12',
  'COVID-19',
  'Open until 10:30',
  'Save 20%',
  '2 eggs',
])('finds no price entry in %j', (paragraph) => {
  expect(parsePriceEntry(paragraph)).toBeNull();
});
