import { palettes, type Tone } from '@/constants/theme';

const channels = (hex: string) => (hex + 'FF').match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

/** Of colours painted one over another, the first being opaque. */
function luminance(layers: string[]) {
  const painted = layers
    .map(channels)
    .reduce((under, over) => under.map((value, index) => value + (over[index]! - value) * over[3]!));
  const [red, green, blue] = painted.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(ink: string, ...ground: string[]) {
  const both = [luminance([...ground, ink]) + 0.05, luminance(ground) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

test.each(Object.entries(palettes))('text keeps a contrast of 4.5 while it is pressed: %s', (_, colors) => {
  const ratios: Record<string, number> = {
    filled: contrast(colors.onFilled, colors.filled, colors.pressedFilled),
    tab: contrast(colors.onTabBarIdle, colors.tabBar, colors.pressedFilled),
  };
  for (const ground of ['background', 'surface'] as const) {
    for (const tone of Object.keys(colors.soft) as Tone[]) {
      ratios[`${tone} on ${ground}`] = contrast(colors[tone], colors[ground], colors.soft[tone], colors.pressed);
    }
    // Unread and selected rows are tinted orange.
    ratios[`muted on ${ground}`] = contrast(colors.muted, colors[ground], colors.soft.brand, colors.pressed);
  }
  expect(Object.entries(ratios).filter(([, ratio]) => ratio < 4.5)).toEqual([]);
});
