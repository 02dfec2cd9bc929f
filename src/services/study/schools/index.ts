import type { SchoolId } from '@/src/contract/study';
import { baZhai } from './baZhai';
import { naJia } from './naJia';
import { sanHe } from './sanHe';
import type { School } from './school';
import { xuanKong } from './xuanKong';

export const schools: Record<SchoolId, School> = { sanHe, xuanKong, baZhai, naJia };

export const schoolIds = Object.keys(schools) as SchoolId[];
