import { z } from 'zod';
import { instantSchema, nameSchema } from './common';

export const rtkDeviceSchema = z.object({
  id: z.string(),
  name: nameSchema,
  type: z.enum(['ble', 'bluetoothClassic', 'network']),
  lastUsedAt: instantSchema.nullable(),
});
