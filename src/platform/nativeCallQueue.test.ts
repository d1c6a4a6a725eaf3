import { createNativeCallQueue } from './nativeCallQueue';

test('starts an operation only after the previous one has finished', async () => {
  const enqueue = createNativeCallQueue();
  const finishOrder: string[] = [];
  await Promise.all([
    enqueue(async () => {
      await new Promise((resolve) => setTimeout(resolve, 5));
      finishOrder.push('slow');
    }),
    enqueue(async () => finishOrder.push('fast')),
  ]);
  expect(finishOrder).toEqual(['slow', 'fast']);
});

test('continues after a rejected operation', async () => {
  const enqueue = createNativeCallQueue();
  const failure = enqueue(() => Promise.reject(new Error('write failed')));
  const success = enqueue(async () => 'written');
  await expect(failure).rejects.toMatchObject({ code: 'UNKNOWN' });
  await expect(success).resolves.toBe('written');
});
