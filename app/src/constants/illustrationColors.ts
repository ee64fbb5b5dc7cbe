/** The Welcome screen's drawing. */
export const illustrationColors = {
  studioTop: '#FFE3CC',
  studioBottom: '#F59E6B',
  spotlight: '#FFF7ED',
  coat: '#D08A45',
  coatShade: '#B26F2F',
  coatLapel: '#E8AE6E',
  coatLining: '#7C4318',
} as const;
