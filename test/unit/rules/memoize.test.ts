import { MAX_MEMOIZED_RESULT_COUNT, memoize } from '@/lib/rules/memoize';

it('computes a repeated argument once', () => {
  const compute = jest.fn();
  const getResult = memoize(compute);
  getResult('Gi1/0/1');

  getResult('Gi1/0/1');

  expect(compute).toHaveBeenCalledTimes(1);
});

it('empties a full cache', () => {
  const compute = jest.fn();
  const getResult = memoize(compute);
  for (let index = 0; index <= MAX_MEMOIZED_RESULT_COUNT; index += 1) getResult(String(index));

  getResult('0');

  expect(compute).toHaveBeenLastCalledWith('0');
});
