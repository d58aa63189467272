export * from './textScale';
export * from './themes';
export * from './tokens';
export * from './useTheme';
