import { z } from 'zod';
import { TALLEST_POLE_M } from '@/src/domain/gnss/pole';
import { PORTS } from '@/src/domain/ntrip/address';
import { NAME_LENGTH } from '@/src/domain/text/limits';
import { toAscii } from '@/src/domain/text/numbers';
import { idSchema, instantSchema, nameSchema, textSchema } from './common';

const FIELD_LENGTH = 255;

const endpointSchema = z.object({
  host: z
    .string()
    .overwrite(toAscii)
    .toLowerCase()
    .min(1)
    .max(FIELD_LENGTH)
    .regex(/^(?!(https|ntrips):)/, 'rtk.no_tls')
    .regex(/^[\w.-]+$/, 'rtk.bad_host'),
  port: z.int().min(PORTS.min).max(PORTS.max),
});
export type TcpEndpoint = z.infer<typeof endpointSchema>;

export const rtkDeviceSchema = z.object({
  id: z.string(),
  name: nameSchema,
  type: z.enum(['ble', 'bluetoothClassic', 'network']),
  /** What the phone calls a Bluetooth device, or `host:port`. */
  address: z.string(),
  lastUsedAt: instantSchema.nullable(),
  /** From the tip to the antenna's centre. Null until it has been asked for. */
  poleHeightM: z.number().min(0).max(TALLEST_POLE_M).nullable(),
});
export type RtkDevice = z.infer<typeof rtkDeviceSchema>;

export const networkReceiverFormSchema = endpointSchema.extend({ name: textSchema(NAME_LENGTH) });

export const casterLoginSchema = endpointSchema.extend({
  username: textSchema(FIELD_LENGTH).regex(/^[^:\n]*$/, 'rtk.bad_username'),
  password: z.string().max(FIELD_LENGTH),
  version: z.literal([1, 2]),
});
export type CasterLogin = z.infer<typeof casterLoginSchema>;

export const ntripFormSchema = casterLoginSchema.extend({
  mountpoint: z
    .string()
    .overwrite((typed) => toAscii(typed).replace(/^\//, ''))
    .min(1)
    .max(FIELD_LENGTH)
    .regex(/^[!-~]+$/, 'rtk.bad_mountpoint'),
  /** The reference frame of the corrections, as the provider names it. */
  frame: textSchema(NAME_LENGTH),
});
export type NtripForm = z.infer<typeof ntripFormSchema>;

/** `secretRef` is the key of the password in secure storage, which is the only place that holds it. */
export const ntripProfileSchema = ntripFormSchema
  .omit({ password: true })
  .extend({ id: idSchema, secretRef: z.string() });
export type NtripProfile = z.infer<typeof ntripProfileSchema>;
