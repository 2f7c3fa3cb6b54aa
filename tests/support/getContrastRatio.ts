/** WCAG AA for text of any size. */
export const MIN_CONTRAST_RATIO = 4.5;

/** `color` is `#RRGGBB` or `rgb(red, green, blue)`. */
function parseChannels(color: string): number[] {
  return color.startsWith('#')
    ? color.match(/\w\w/g)!.map(digits => parseInt(digits, 16))
    : color.match(/[\d.]+/g)!.map(Number);
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color).map(value => {
    const channel = value / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two opaque colours, from 1 to 21. */
export function getContrastRatio(color: string, backgroundColor: string): number {
  const luminances = [getLuminance(color), getLuminance(backgroundColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
