import type { RememberedDevice } from '@/src/domain/device';

import type { QueryQueue } from './queryQueue';

export function createDeviceRepository(queue: QueryQueue) {
  return {
    /** Most recently connected first. */
    listDevices(): Promise<RememberedDevice[]> {
      return queue.runTask((connection) =>
        connection.selectRows<RememberedDevice>(
          `SELECT id, kind, name, last_connected_at AS lastConnectedAt
           FROM devices ORDER BY last_connected_at DESC, rowid DESC`,
        ),
      );
    },

    async saveDevice({ id, kind, name, lastConnectedAt }: RememberedDevice): Promise<void> {
      await queue.runTask((connection) =>
        connection.run(
          'INSERT OR REPLACE INTO devices (id, kind, name, last_connected_at) VALUES (?, ?, ?, ?)',
          [id, kind, name, lastConnectedAt],
        ),
      );
    },

    async deleteDevice(id: string): Promise<void> {
      await queue.runTask((connection) => connection.run('DELETE FROM devices WHERE id = ?', [id]));
    },
  };
}

export type DeviceRepository = ReturnType<typeof createDeviceRepository>;
