/** Returns `palette`, converted to grayscale if `isLocked`. Values must be in #RRGGBB format. */
export function resolvePalette<Name extends string>(
  palette: Record<Name, string>,
  isLocked: boolean
): Record<Name, string> {
  if (!isLocked) {
    return palette;
  }
  const grayscalePalette = { ...palette };
  for (const name in palette) {
    grayscalePalette[name] = toGrayscale(palette[name]);
  }
  return grayscalePalette;
}

function toGrayscale(hexColor: string): string {
  const readChannel = (offset: number): number =>
    Number.parseInt(hexColor.slice(offset, offset + 2), 16);
  const luma = Math.round(0.299 * readChannel(1) + 0.587 * readChannel(3) + 0.114 * readChannel(5));
  return `rgb(${luma}, ${luma}, ${luma})`;
}
