/** Deliberately unlike the app's palette, so that the panel is not mistaken for a screen. */
export const PANEL_COLORS = {
  background: '#1F1B2E',
  option: '#373150',
  selectedOption: '#6D3FD6',
  text: '#FFFFFF',
  mutedText: '#C4BEDB',
};
