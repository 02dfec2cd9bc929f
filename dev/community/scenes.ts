import { inscription, repeat } from '../shop/drawings/studio';

const lights = {
  morning: { sky: ['#9cc7df', '#f4efdc'], hills: ['#a9c3c0', '#7fa79a', '#55866f'], ground: '#8fa866' },
  dusk: { sky: ['#5d6f9b', '#f6c98b'], hills: ['#b59b9b', '#837f8e', '#55616b'], ground: '#6d7a52' },
};

function picture(body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="-400 -300 800 600">${body}</svg>`;
}

function outdoors(light: keyof typeof lights, subject: string): string {
  const { sky, hills, ground } = lights[light];
  const ridge = (at: number): string =>
    `<path transform="translate(${at * 130 - 130} ${at * 62 - 90})" fill="${hills[at]}"
      d="M-600 30Q-500-70-400-10T-210-30T-20-20T170-50T360-10T600-30V400H-600Z"/>`;
  return picture(`
    <linearGradient id="sky" x2="0" y2=".6"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <path d="M-400-300H400V300H-400Z" fill="url(#sky)"/><circle cx="210" cy="-185" r="38" fill="#fff8e3"/>
    ${repeat(3, ridge)}<path d="M-400 140Q0 95 400 140V300H-400Z" fill="${ground}"/>${subject}`);
}

function pine(x: number, y: number, scale: number): string {
  const tier = (at: number): string =>
    `<path d="M0 ${-96 - at * 30}l${44 - at * 10} 68h${at * 20 - 88}Z" fill="${at % 2 ? '#2f6148' : '#27533e'}"/>`;
  return `<g transform="translate(${x} ${y}) scale(${scale})"><path d="M-5-30H5V0H-5Z" fill="#5a3d2a"/>${repeat(3, tier)}</g>`;
}

function rover(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})"><ellipse rx="26" ry="5" opacity=".2"/>
    <path d="M-3-200H3V-12L0 0L-3-12Z" fill="#22262a"/><path d="M-26-212a26 17 0 0 1 52 0Z" fill="#fff"/>
    <path d="M-26-212H26L17-197H-17Z" fill="#f5b81c"/><rect x="3" y="-138" width="21" height="34" rx="3" fill="#22262a"/>
    <path d="M6-134H21V-110H6Z" fill="#6cc79c"/></g>`;
}

function roundWindows(y: number): string {
  return repeat(11, (at) => {
    const turn = (at - 5) * 0.26;
    const width = 12 * Math.cos(turn);
    return `<rect x="${205 * Math.sin(turn) - width / 2}" y="${y + 34 * Math.cos(turn)}" width="${width}" height="15" fill="#3a2a1c" stroke="#f0e3c8" stroke-width="2"/>`;
  });
}

export const roundHouse = outdoors(
  'morning',
  `${pine(-290, 160, 1)}${pine(320, 150, 0.8)}<path d="M-22 215H22L70 300H-70Z" fill="#cfc5ab"/>
   <path d="M-210 20V185a210 38 0 0 0 420 0V20Z" fill="#cfa66b"/>${roundWindows(52)}${roundWindows(88)}
   <ellipse cy="12" rx="238" ry="60" fill="#474b50"/><ellipse cy="2" rx="196" ry="42" fill="#5b6066"/>
   <ellipse cy="4" rx="150" ry="26" fill="#2c2622"/>
   <path d="M-21 222V186a21 21 0 0 1 42 0V222Z" fill="#3a2a1c" stroke="#f0e3c8" stroke-width="6"/>${rover(175, 285, 0.6)}`,
);

const lantern = (x: number): string =>
  `<path d="M${x} 60V128" stroke="#e0b455" stroke-width="3"/><ellipse cx="${x}" cy="96" rx="16" ry="19" fill="#e2482c"/>`;

export const hall = outdoors(
  'dusk',
  `<path d="M-290 215H290L400 300H-400Z" fill="#bdb5a5"/><path d="M-225 50H225V200H-225Z" fill="#a8452e"/>
   <path d="M-225 165H225V200H245V216H-245V200H-225Z" fill="#dcd6c8"/><path d="M-52 60H52V200H-52Z" fill="#e8e2d4"/>
   <path d="M-34 108H34V200H-34ZM-42 72H42V100H-42ZM-185 92h56v52h-56ZM129 92h56v52h-56Z" fill="#2a1d18"/>
   ${inscription('堂本務', 0, 86, 20, '#e0b455')}${lantern(-86)}${lantern(86)}
   <path d="M-215-28Q0 14 215-28L262 56Q0 76-262 56Z" fill="#c9683f"/>
   ${repeat(21, (at) => `<path d="M${(at - 10) * 20} ${-6 - (at - 10) ** 2 / 5.5}L${(at - 10) * 24} ${65 - (at - 10) ** 2 / 12}" stroke="#9c4a2b" stroke-width="3"/>`)}
   <path d="M-272-84Q-215-22 0-20T272-84Q232-4 0-2T-272-84Z" fill="#3d3a3c"/>`,
);

export const ridge = outdoors(
  'morning',
  `${pine(-300, 170, 1.5)}${pine(-190, 140, 1)}${pine(290, 150, 1.1)}${rover(40, 262, 1.9)}
   ${repeat(3, (at) => `<g transform="translate(${-70 - at * 26} ${250 - at * 46}) scale(${1 - at / 4})"><path d="M-5-52H5V0H-5Z" fill="#f0d9a6"/><path d="M-5-52H5V-36H-5Z" fill="#bd3b27"/></g>`)}`,
);

export const courtyardPlan = picture(`<path d="M-400-300H400V300H-400Z" fill="#f6f1e2"/>
  ${repeat(21, (at) => `<path d="M${at * 40 - 400}-300V300M-400 ${at * 40 - 400}H400" stroke="#dfd8c2"/>`)}
  <g transform="rotate(5)" stroke="#33403a" stroke-width="4">
    <path d="M-170-210H170V200H-170Z" fill="#fffdf6"/>
    <path d="M-170-210H170V-100H-170ZM-170-76h80V110h-80ZM90-76h80V110H90ZM-170 134H-28V200H-170ZM28 134H170V200H28Z" fill="#cfe3d6"/>
    <path d="M0-255V262m-12-22L0 262l12-22" fill="none" stroke="#bd3b27"/>
    ${repeat(4, (at) => `<circle cx="${at % 2 ? 170 : -170}" cy="${at < 2 ? -210 : 200}" r="11" fill="#17714f" stroke="#fff"/>`)}
  </g><path d="M250-215l15 56-15-13-15 13Z" fill="#33403a"/>${inscription('北', 250, -240, 30, '#33403a')}`);
