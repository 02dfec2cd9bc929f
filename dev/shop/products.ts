import type { ProductFields } from '@/src/contract/shop';
import { brassLuopan, lacquerLuopan, pocketLuopan } from './drawings/compasses';
import { books, ruler, scroll } from './drawings/culturalGoods';
import type { Drawing } from './drawings/studio';
import { pole, receiver, stakes, tripod } from './drawings/surveyGear';

export type SampleProduct = Omit<ProductFields, 'images' | 'onSale'> & { drawing: Drawing };

/** In the order that the shop lists them. */
export const sampleProducts: SampleProduct[] = [
  {
    name: 'San He luopan, 26 cm 三合罗盘',
    description:
      'An etched brass dial on a cinnabar base, with the 120 divisions and a jewelled needle. It comes with spare cross threads and a padded case.\n\n黄铜蚀刻盘面，朱红底座，含一百二十分金，宝石轴承磁针。附备用天心十道线与软包。',
    category: 'compasses',
    priceCents: 128_000,
    stock: 24,
    drawing: brassLuopan,
  },
  {
    name: 'RTK receiver 接收机',
    description:
      'A multi-band receiver for BeiDou, GPS, Galileo and GLONASS. It sends NMEA over Bluetooth, runs for 14 hours and weighs 780 g.\n\n支持北斗、GPS、Galileo、GLONASS 多频信号，蓝牙输出 NMEA，续航 14 小时，重 780 克。',
    category: 'survey',
    priceCents: 468_000,
    stock: 12,
    drawing: receiver,
  },
  {
    name: 'Zhouyi, thread-bound 周易本义',
    description:
      'Two volumes on xuan paper, sewn by hand, in a cloth case. Traditional characters, set in columns.\n\n宣纸线装，一函两册，繁体竖排。',
    category: 'culture',
    priceCents: 26_800,
    stock: 40,
    drawing: books,
  },
  {
    name: 'Large San Yuan luopan 三元罗盘',
    description:
      'Gold on black lacquer in a 30 cm rosewood base. The yang mountains are picked out in red, for flying-star work.\n\n黑漆描金盘面，30 厘米红木底座，阳山以朱色标出，便于玄空挨星。',
    category: 'compasses',
    priceCents: 236_000,
    stock: 4,
    drawing: lacquerLuopan,
  },
  {
    name: 'Carbon pole, 2 m 碳纤维对中杆',
    description:
      'Two sections with a steel tip, a circular level and a 5/8-inch thread. It weighs 620 g.\n\n两节式，钢尖，带圆水准器，5/8 英寸螺纹，重 620 克。',
    category: 'survey',
    priceCents: 36_000,
    stock: 35,
    drawing: pole,
  },
  {
    name: 'Pocket luopan, 9 cm 袖珍罗盘',
    description:
      'A boxwood dial that fits the palm, with a silk tassel and a jade bead.\n\n黄杨木盘面，掌心大小，配丝穗与玉珠。',
    category: 'compasses',
    priceCents: 19_800,
    stock: 60,
    drawing: pocketLuopan,
  },
  {
    name: 'Lu Ban ruler 鲁班尺',
    description:
      "The carpenter's ruler of eight spans, 42.9 cm long, in boxwood with brass ends.\n\n八字门光尺，长 42.9 厘米，黄杨木包铜。",
    category: 'culture',
    priceCents: 8850,
    stock: 80,
    drawing: ruler,
  },
  {
    name: 'Aluminium tripod 铝合金三脚架',
    description:
      'Quick clamps and no iron parts, so it leaves a needle alone. It stands 1.0 to 1.65 m high.\n\n快锁设计，无铁质部件，不干扰磁针。高度 1.0 至 1.65 米。',
    category: 'survey',
    priceCents: 42_000,
    stock: 18,
    drawing: tripod,
  },
  {
    name: 'Landscape scroll 青绿山水挂轴',
    description: 'A print on silk, mounted by hand, 45 by 120 cm.\n\n绢本印制，手工装裱，45 × 120 厘米。',
    category: 'culture',
    priceCents: 32_000,
    stock: 0,
    drawing: scroll,
  },
  {
    name: 'Marker stakes 放样桩',
    description:
      'Twenty numbered pine stakes, 40 cm long, with red heads.\n\n松木桩 20 根，长 40 厘米，红头带编号。',
    category: 'survey',
    priceCents: 3990,
    stock: 200,
    drawing: stakes,
  },
];
