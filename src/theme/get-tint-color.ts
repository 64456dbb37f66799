import type { ColorName, Theme } from './themes';

const TINT_RATIO = 0.13;
const HEX_CHANNEL_OFFSETS = [1, 3, 5];

function parseChannel(hexColor: string, offset: number): number {
  return parseInt(hexColor.slice(offset, offset + 2), 16);
}

/** A background for text in `colorName`. It is opaque, so its contrast is the same everywhere. */
export function getTintColor({ colors }: Theme, colorName: ColorName): string {
  const hexChannels = HEX_CHANNEL_OFFSETS.map((offset) => {
    const channel =
      parseChannel(colors[colorName], offset) * TINT_RATIO +
      parseChannel(colors.surface, offset) * (1 - TINT_RATIO);
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${hexChannels.join('')}`;
}
