export const tiers = ['none', 'vip', 'svip'] as const;
export type Tier = (typeof tiers)[number];

/** The lowest tier that unlocks each paid feature. Everything else is free. */
export const tierFor = {
  rtkFacing: 'vip',
  xuanKong: 'vip',
  naJia: 'vip',
  fineRings: 'vip',
  memberBooks: 'vip',
  dxf: 'svip',
  gridCoordinates: 'svip',
  dateSearch: 'svip',
} as const satisfies Record<string, Tier>;
export type PaidFeature = keyof typeof tierFor;
export const paidFeatures = Object.keys(tierFor) as PaidFeature[];

export function unlocks(tier: Tier, feature: PaidFeature): boolean {
  return tiers.indexOf(tier) >= tiers.indexOf(tierFor[feature]);
}
