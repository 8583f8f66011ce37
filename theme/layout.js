export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { card: 24, field: 18, sheet: 26, pill: 999 };

export const size = { control: 56, touch: 48, column: 640 };

export const shadows = {
  raised: { boxShadow: "0 2px 8px rgba(28, 21, 38, 0.08)" },
  primary: { boxShadow: "0 4px 10px rgba(122, 31, 224, 0.22)" },
};

export const pressedStyle = { opacity: 0.7 };
