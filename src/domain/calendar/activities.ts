/** What a day can be chosen for, each with its name in the almanac's lists. */
export const activities = {
  breakGround: { listedAs: '动土', digs: true },
  build: { listedAs: '修造', digs: false },
  raiseBeam: { listedAs: '上梁', digs: false },
  moveIn: { listedAs: '入宅', digs: false },
  openGrave: { listedAs: '破土', digs: true },
  bury: { listedAs: '安葬', digs: true },
  raiseStone: { listedAs: '立碑', digs: false },
} as const;

export type Activity = keyof typeof activities;
export const activityIds = Object.keys(activities) as Activity[];
