import { floorShadow, inscription, repeat, shadowOf, type Drawing } from './studio';

const STAKE_RED = '#d23c26';

export const receiver: Drawing = {
  backdrop: '#cfdde4',
  body: `<rect x="-27" y="150" width="54" height="260" fill="url(#carbon)"/>
    <rect x="-44" y="140" width="88" height="70" rx="8" fill="url(#steel)"/>
    ${repeat(9, (at) => `<path d="M${at * 9 - 36} 168v34" stroke="#5d666c" stroke-width="2" opacity=".5"/>`)}
    <rect x="132" y="120" width="20" height="190" rx="10" fill="url(#carbon)"/>
    <path d="M-246-50H246L214 96Q204 142 150 150Q0 168-150 150Q-204 142-214 96Z" fill="url(#carbon)"/>
    <path d="M-254-76C-254-190-150-232 0-232S254-190 254-76Q0-40-254-76Z" fill="url(#shell)"/>
    <path d="M-258-82Q0-48 258-82Q272-58 256-36Q0 0-256-36Q-272-58-258-82Z" fill="url(#jade)"/>
    <path d="M-196-130Q-170-196-50-208Q-150-180-196-130Z" fill="#fff"/>
    ${inscription('子午', 0, -128, 52, '#17714f')}
    <rect x="-132" y="22" width="264" height="86" rx="43" fill="#0a0c0d" stroke="#596167" stroke-width="3"/>
    ${['#4be08f', '#4aa8ff', '#ffc53d'].map((lamp, at) => `<circle cx="${at * 46 - 84}" cy="65" r="9" fill="${lamp}" stroke="${lamp}" stroke-opacity=".25" stroke-width="14"/>`).join('')}
    <path d="M70 50A19 19 0 1 0 94 50M82 41V64" fill="none" stroke="#e8ecee" stroke-width="5" stroke-linecap="round"/>`,
  closeUp: [-190, -200],
};

function poleSection(x: number, end: string): string {
  const tube = `x="${x - 19}" y="-330" width="38" height="640"`;
  const marks = repeat(
    26,
    (at) => `<path d="M${x - 19} ${at * 20 - 250}h${at % 5 ? 10 : 22}" stroke="#f4f6f7" stroke-width="2"/>`,
  );
  return `${shadowOf(`<rect ${tube}/>`)}<rect ${tube} fill="url(#carbon)"/>${marks}
    <path d="M${x - 9}-372h18v26h12v46h-42v-46h12Z" fill="url(#brass)"/><g transform="translate(${x})">${end}</g>`;
}

export const pole: Drawing = {
  backdrop: '#e3e0d4',
  body: `<g transform="rotate(36)">
    ${poleSection(-80, '<path d="M-21 290H21V322L0 410L-21 322Z" fill="url(#steel)"/>')}
    ${poleSection(50, '<rect x="-22" y="280" width="44" height="54" rx="5" fill="url(#steel)"/>')}
    <rect x="20" y="-60" width="120" height="70" rx="14" fill="url(#jade)"/>
    <circle cx="150" cy="-25" r="52" fill="#cdec6a" stroke="#16191b" stroke-width="16"/>
    <circle cx="150" cy="-25" r="21" fill="none" stroke="#16191b" stroke-width="3"/><circle cx="148" cy="-27" r="13" fill="#f7ffe0"/></g>`,
};

function tripodLeg(x: number, tiltDeg: number, scale: number): string {
  return `<g transform="translate(${x} -240) rotate(${tiltDeg}) scale(${scale})">
    <rect x="-10" y="200" width="20" height="310" fill="url(#steel)"/>
    <path d="M-32 0h20l2 340h-16Z" fill="url(#yellow)"/><path d="M32 0h-20l-2 340h16Z" fill="url(#yellow)"/>
    <g fill="url(#carbon)"><rect x="-36" y="-8" width="72" height="44" rx="8"/><rect x="-32" y="196" width="64" height="22" rx="5"/>
    <rect x="-32" y="316" width="64" height="42" rx="7"/><path d="M-15 490H15V530L0 585L-15 530Z"/></g></g>`;
}

export const tripod: Drawing = {
  backdrop: '#d6e2d6',
  body: `${floorShadow(0, 310, 360)}${tripodLeg(0, -2, 0.88)}${tripodLeg(-52, 19, 1)}${tripodLeg(52, -19, 1)}
    <rect x="-11" y="-322" width="22" height="40" rx="4" fill="url(#brass)"/>
    <rect x="-84" y="-292" width="168" height="20" rx="5" fill="url(#steel)"/>
    <rect x="-100" y="-276" width="200" height="40" rx="12" fill="url(#carbon)"/>`,
};

function stake(at: number): string {
  const outline = 'd="M-27-600H27V-110L0-20L-27-110Z"';
  return `<g transform="translate(${at * 34 - 68} 325) rotate(${at * 9 - 18})">${shadowOf(`<path ${outline}/>`)}
    <path ${outline} fill="url(#boxwood)"/><path d="M-27-600H27V-500H-27Z" fill="${STAKE_RED}"/>
    <path d="M14-600H27V-110L0-20L14-110Z" opacity=".13"/>${inscription(String(at + 1), -5, -550, 40, '#fff')}
    <path d="M-12-480q8 90-2 170t4 170" fill="none" stroke="#a9793a" stroke-width="1.5" opacity=".6"/></g>`;
}

export const stakes: Drawing = { backdrop: '#d9dde6', body: repeat(5, stake) };
