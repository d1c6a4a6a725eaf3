import { PRODUCT_IDS } from '../../services/Billing';
import { getOffers } from './offers';

test('both plans are offered, with no price, while the products load', () => {
  expect(getOffers('loading')).toEqual([
    { plan: 'yearly', price: null },
    { plan: 'lifetime', price: null },
  ]);
});

test('a plan that the store does not list is not offered', () => {
  expect(getOffers([{ id: PRODUCT_IDS.yearly, formattedPrice: '€4.99' }])).toEqual([
    { plan: 'yearly', price: '€4.99' },
  ]);
});
