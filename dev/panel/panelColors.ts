/** The panel is not part of the app, so it does not use the app's theme. */
export const panelColors = {
  page: '#E5E7EB',
  surface: '#FFFFFF',
  pressed: '#F3F4F6',
  text: '#111827',
  mutedText: '#4B5563',
  error: '#B91C1C',
};
