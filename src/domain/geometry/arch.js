export function getArcRadius(width, rise) {
  return (width ** 2 / 4 + rise ** 2) / (2 * rise);
}

/** Returns the rise and the rounded radius. The radius is null when the curve is taller than a semicircle. */
export function measureArch(width, height, secondHeight) {
  const rise = Math.abs(height - secondHeight);
  return { rise, radius: rise > width / 2 ? null : Math.round(getArcRadius(width, rise)) };
}
