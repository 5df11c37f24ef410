import { getPercentiles } from './percentiles';

it('orders values by size and not as text', () => {
  expect(getPercentiles([100, 9, 20], [0, 50, 100])).toEqual([9, 20, 100]);
});
