const ROOMS: [name: string, chinese: string, x: number, y: number][] = [
  ['Bedroom', '卧房', 380, 350],
  ['Ancestral hall', '正厅', 800, 350],
  ['Bedroom', '卧房', 1220, 350],
  ['Study', '书房', 380, 640],
  ['Light well', '天井', 800, 690],
  ['Kitchen', '厨房', 1220, 640],
  ['Store', '仓', 380, 880],
  ['Entrance', '门厅', 800, 880],
  ['Dining', '饭厅', 1220, 880],
];

const labels = ROOMS.map(
  ([name, chinese, x, y]) =>
    `<text x="${x}" y="${y}" font-size="36">${chinese}</text><text x="${x}" y="${y + 34}" font-size="24">${name}</text>`,
);

/** A courtyard house whose walls run from (200, 200) to (1400, 1000), with its door at the bottom. */
export const samplePlan = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
  <rect width="1600" height="1200" fill="white"/>
  <g fill="none" stroke="#2b2b2b" stroke-linecap="square">
    <path stroke-width="20" d="M720 1000H200V200H1400V1000H880"/>
    <path stroke-width="10" d="M560 200V410M560 490V600M560 680V840M560 920V1000M1040 200V410M1040 490V600M1040 680V840M1040 920V1000M200 520H560M200 780H560M1040 520H1400M1040 780H1400"/>
    <path stroke-width="2" d="M660 560H940V760H660ZM730 1000V930A70 70 0 0 1 800 1000A70 70 0 0 1 870 930V1000M200 110H1400M200 95V125M1400 95V125M110 200V1000M95 200H125M95 1000H125"/>
    <path stroke="white" stroke-width="10" d="M320 200H440M1160 200H1280M320 1000H440M1160 1000H1280M200 600V700M1400 600V700"/>
  </g>
  <g font-family="sans-serif" text-anchor="middle" fill="#444">
    ${labels.join('')}
    <text x="800" y="98" font-size="26">21 000</text>
    <text transform="translate(98 600) rotate(-90)" font-size="26">14 000</text>
  </g>
</svg>`;
