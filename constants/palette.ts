const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  field: '#F1F5F9',
  ink: '#11181C',
  muted: '#566579',
  line: '#00000017',
  scrim: '#00000080',
  'on-solid': '#FFFFFF',
  brand: '#097194',
  'brand-wash': '#E6F2F6',
  critical: '#991B1B',
  'critical-wash': '#FEE2E2',
  warning: '#92400E',
  'warning-wash': '#FEF3C7',
  info: '#1E40AF',
  'info-wash': '#DBEAFE',
  good: '#065F46',
  'good-wash': '#D1FAE5',
  festive: '#5B21B6',
  'festive-wash': '#EDE9FE',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#121212',
  card: '#1A1A1A',
  field: '#252525',
  ink: '#E5E5E5',
  muted: '#94A3B8',
  line: '#FFFFFF1A',
  scrim: '#000000B3',
  'on-solid': '#11181C',
  brand: '#5CC4E6',
  'brand-wash': '#0E2A33',
  critical: '#FCA5A5',
  'critical-wash': '#3B0A0A',
  warning: '#FCD34D',
  'warning-wash': '#2D1A00',
  info: '#93C5FD',
  'info-wash': '#0A1E40',
  good: '#6EE7B7',
  'good-wash': '#002A1A',
  festive: '#C4B5FD',
  'festive-wash': '#1E1040',
};

export const palettes = { light, dark };
