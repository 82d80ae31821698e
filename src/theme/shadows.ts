export const Shadow = {
  small: {boxShadow: '0 1px 4px rgba(0,0,0,0.06)'},
  medium: {boxShadow: '0 2px 8px rgba(0,0,0,0.08)'},
  large: {boxShadow: '0 4px 16px rgba(0,0,0,0.15)'},
};
