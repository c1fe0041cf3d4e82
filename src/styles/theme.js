export const palette = {
    brand: '#D81B60',
    brandDark: '#B0124C',
    accent: '#A7F3E0',
    accentPale: '#E4FBF5',
    highlight: '#FFD23F',
    ink: '#2B2733',
    mutedInk: '#655F70',
    surface: '#F6F5F2',
    border: '#DEDBD5',
    white: '#FFFFFF',
    thumbnailBackground: '#ECE9E4',
    checkerLight: '#E6E3DF',
    checkerDark: '#D5D2CD',
    success: '#0B7A5E',
    dark: '#16141B',
    darkSurface: '#393444',
    darkTrack: '#7D768B',
    scrim: 'rgba(22, 20, 27, 0.7)',
    lightScrim: 'rgba(22, 20, 27, 0.45)',
};

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };
export const radii = { button: 10, card: 20, round: 999 };
export const fontFamilies = { regular: 'DMSans_400Regular', bold: 'DMSans_700Bold' };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FONT_SCALE = 1.5;
