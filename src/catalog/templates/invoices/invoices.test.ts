import { parsePriceEntry } from '../../../text/lines/priceParsing';
import { floristInvoice } from './floristInvoice';
import { studioInvoice } from './studioInvoice';

describe.each([studioInvoice, floristInvoice])('invoice $id', (template) => {
  const nodes = template.createNodes();
  const getContent = (name) => nodes.find((node) => node.name === name).content;
  const getAmounts = (name) =>
    getContent(name)
      .split('\n')
      .map((line) => parseAmount(parsePriceEntry(line).price));
  const [subtotal, tax, deposit] = getAmounts('Summary');

  test('has a subtotal equal to the sum of its items', () => {
    expect(getAmounts('Items').reduce((sum, amount) => sum + amount)).toBe(subtotal);
  });

  test('charges tax at the stated rate', () => {
    const taxPercent = Number(/(\d+)%/.exec(getContent('Summary'))[1]);

    expect(tax).toBe((subtotal * taxPercent) / 100);
  });

  test('has a total equal to the sum of its summary', () => {
    expect(parseAmount(getContent('Total'))).toBe(subtotal + tax + deposit);
  });
});

function parseAmount(price) {
  return Number(price.replace('−', '-').replace(/[$,]/g, ''));
}
