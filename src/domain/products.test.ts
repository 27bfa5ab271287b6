import { computeSaving, getWeeklyPrice } from './products';

function createProduct(planId, price) {
  return { planId, price, currencyCode: 'USD', trialDays: 0 };
}

it.each([
  ['weekly', 2.99, 2.99],
  ['yearly', 26, 0.5],
])('converts a %s price of %d to %d a week', (planId, price, expectedPrice) => {
  expect(getWeeklyPrice(createProduct(planId, price))).toBe(expectedPrice);
});

describe('computeSaving', () => {
  it.each([
    ['rounds 80.7% down', 2.99, 29.99, 0.8],
    ['keeps an exact 50%', 1, 26, 0.5],
    ['keeps an exact 20% despite floating-point error', 2.5, 104, 0.2],
    ['is 0 for equal weekly prices', 1, 52, 0],
    ['is 0 for the more expensive plan', 1, 60, 0],
  ])('%s', (_, weeklyPrice, yearlyPrice, expectedSaving) => {
    const products = [createProduct('weekly', weeklyPrice), createProduct('yearly', yearlyPrice)];

    expect(computeSaving(products[1], products)).toBe(expectedSaving);
  });

  it('is 0 if the store returns one product', () => {
    const product = createProduct('yearly', 29.99);

    expect(computeSaving(product, [product])).toBe(0);
  });
});
