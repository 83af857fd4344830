export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { card: 8, sheet: 20, pill: 999 };

export const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.24)',
};

export const opacities = { pressed: 0.6, disabled: 0.45 };

export const MIN_TARGET_SIZE = 48;
