/**
 * Every signed-in screen and the main sheets, in an order that leaves each with something to show. A stop is
 * an address, then the English labels of any buttons to press there.
 */
// prettier-ignore
export const stopsOf = (id): [path: string, ...labels: string[]][] => [
  [''], ['no/such/page'],

  ['projects'], ['projects', 'New project'], ['recently-deleted'],
  [`projects/${id.longProject}`], [`buildings/${id.longBuilding}`],
  [`projects/${id.project}`], [`buildings/${id.building}`], [`buildings/${id.building}`, 'Edit building'],
  [`map?projectId=${id.project}`], [`export?projectId=${id.project}`],

  ['compass'], ['compass', 'Rings'], [`compass?buildingId=${id.longBuilding}`, 'Save'],
  ['compass/camera'], ['declination'], [`readings/${id.reading}`], [`readings/${id.reading}`, 'Delete'],
  [`floor-plans?buildingId=${id.building}`], [`floor-plans/${id.overlay}`],

  ['rtk'], ['rtk', 'I understand'], ['rtk', 'Add an NTRIP caster'],
  [`measure?buildingId=${id.longBuilding}`], [`records/${id.area}`], [`records/${id.area}/points/${id.point}`],
  [`stake-out?buildingId=${id.building}`, 'Set the axis'], [`records/${id.stakeout}`, 'Stake this axis again'],
  [`buildings/${id.building}/facing`],

  ['study'], ['glossary'],
  ...['sanHe', 'xuanKong', 'baZhai', 'naJia'].map((school): [string] => [`reference/${school}?buildingId=${id.building}`]),
  [`charts/${id.chart}`], [`charts/${id.chart}/inputs`],
  [`dates?buildingId=${id.building}`], [`dates?buildingId=${id.building}`, 'Find days'],
  [`dates/${id.date}`], [`dates/${id.date}/inputs`],

  ['classics'], [`classics?q=${encodeURIComponent('君子')}`], ['classics/shelves/all'], ['classics/notes'],
  [`classics/books/${id.book}`], [`classics/books/${id.book}/read`], [`classics/books/${id.book}/read`, 'Contents'],

  ['community'], ['community/new'], ['community/blocked'], [`community/posts/${id.post}`],
  [`community/posts/${id.post}`, 'Post options', 'Report'], ['support'],

  ['shop'], [`shop/products/${id.product}`, 'Add to cart'], ['shop/cart'], ['shop/checkout'],
  ['orders'], [`orders/${id.unpaid}`], [`orders/${id.order}`], [`orders/${id.order}`, 'Request an invoice'],
  ['membership'],

  ['me'], ['profile'], ['profile/phone'], ['settings'], ['sync'], ['my-data'], ['my-data/delete'],
  ['about'], ['about/licences'],

  ['staff'], ['staff/orders'], [`staff/orders/${id.order}`], ['staff/products'], [`staff/product/${id.product}`],
  ['staff/plans'], ['staff/payment'], ['staff/books'], ['staff/reports'], ['staff/activity'],
  ['staff/support'], [`staff/support/${id.user}`], [`staff/support/${id.user}`, 'Tier and orders'],
];
