import sharp from 'sharp';

export const PORTRAIT = { width: 1200, height: 900 };

const POTS = ['#6b4a3a', '#3f5a68', '#8a7a5c', '#4a4540'];

/** Paints a tree, since the sample has no photographs. It fills out as `growth` goes from 0 to 1. */
export function paintTree(seed: number, foliage: string, growth: number): Promise<Buffer> {
  let draws = 0;
  const between = (low: number, high: number): number =>
    low + (high - low) * Math.abs((Math.sin(seed * 97 + ++draws * 13) * 9973) % 1);
  const lean = between(-110, 110);
  const spine = (share: number): [x: number, y: number] => [
    600 + lean * share + Math.sin(share * 6 + seed) * 48 * (1 - share / 2),
    650 - share * (360 + 60 * growth),
  ];
  const trunk = Array.from({ length: 40 }, (_, step) => {
    const [x, y] = spine(step / 39);
    return `<circle cx="${x}" cy="${y}" r="${(42 - step * 0.85) * (0.8 + growth / 4)}" fill="#54402f"/>`;
  });
  const pads = [0.36, 0.52, 0.68, 0.84, 1].map((share, index) => {
    const [x, y] = spine(share);
    const tip = x + (index % 2 ? 1 : -1) * (1 - share) * between(300, 400);
    const leaves = Array.from({ length: 130 }, () => {
      const [across, up] = [between(-1, 1), between(0, 1)];
      const [cx, cy] = [tip + across * (85 + 40 * growth), y - 15 - up * 62 * (1 - across ** 2)];
      const leaf = `cx="${cx}" cy="${cy}" r="${between(8, 17)}"`;
      return `<circle ${leaf} fill="${foliage}"/><circle ${leaf} fill="#fff" opacity="${up / 5}"/>`;
    });
    return `<path d="M${x} ${y + 20}Q${(x + tip) / 2} ${y + 24} ${tip} ${y - 14}" stroke="#54402f" stroke-width="11" fill="none"/>${leaves.join('')}`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PORTRAIT.width}" height="${PORTRAIT.height}">
    <rect width="100%" height="100%" fill="hsl(${between(35, 70)} 18% 80%)"/>
    <rect y="745" width="100%" height="155" fill="#a58d6f"/>
    ${trunk.join('')}${pads.join('')}
    <ellipse cx="600" cy="668" rx="205" ry="22" fill="#5f7240"/>
    <path d="M375 665h450v18h-12l-26 72h-32v14h-44v-14H489v14h-44v-14h-32l-26-72h-12z" fill="${POTS[seed % POTS.length]}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
