import { openTestDatabase } from '@/test/support/openTestDatabase';

const INSERT_DEVICE = "INSERT INTO devices VALUES (?, 'bike', 'ECHO_BIKE_012345', 0)";

function selectDeviceIds(queue) {
  return queue.runTask((database) => database.selectRows('SELECT id FROM devices'));
}

async function insertAndFail(connection) {
  await connection.run(INSERT_DEVICE, ['rolled-back']);
  throw new Error('task failed');
}

it('rolls back a transaction whose task rejects', async () => {
  const { queue } = await openTestDatabase();

  await expect(queue.runTransaction(insertAndFail)).rejects.toThrow('task failed');

  expect(await selectDeviceIds(queue)).toEqual([]);
});

it('keeps a write queued during a failing transaction out of that transaction', async () => {
  const { queue } = await openTestDatabase();

  await Promise.allSettled([
    queue.runTransaction(insertAndFail),
    queue.runTask((database) => database.run(INSERT_DEVICE, ['committed'])),
  ]);

  expect(await selectDeviceIds(queue)).toEqual([{ id: 'committed' }]);
});
