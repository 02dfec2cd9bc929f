import { z } from 'zod';
import { daySchema, idSchema, nameSchema } from './common';

export const chartRecordSchema = z.object({ projectId: idSchema, title: nameSchema });

export const dateSelectionRecordSchema = z.object({ projectId: idSchema, date: daySchema });
