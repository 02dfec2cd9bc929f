import type { Plan } from '@/src/contract/membership';
import { queryAll, type Db } from '../database/pool';

export function listPlans(db: Db, scope: 'onSale' | 'all'): Promise<Plan[]> {
  return queryAll<Plan>(
    db,
    `select id, tier, days, price_cents as "priceCents", on_sale as "onSale" from plans
     where on_sale or $1 order by on_sale desc, tier = 'svip', days, price_cents`,
    [scope === 'all'],
  );
}

export async function storePlan(db: Db, { id, tier, days, priceCents, onSale }: Plan): Promise<void> {
  await db.query(
    `insert into plans (id, tier, days, price_cents, on_sale) values ($1, $2, $3, $4, $5)
     on conflict (id) do update set tier = $2, days = $3, price_cents = $4, on_sale = $5`,
    [id, tier, days, priceCents, onSale],
  );
}
