/** Theme-independent colours: the drawings are rendered on a pale tint in both colour schemes. */
export const PALETTE = {
  iron: '#2B2420',
  steel: '#8D7B6E',
  enamel: '#B5380A',
  ember: '#D9500F',
  amber: '#F2A03D',
  cream: '#FFFCF9',
  highlight: '#FFFFFF5C',
} as const;
