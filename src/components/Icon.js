import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { palette } from '../styles/theme.js';

export const ICON_FONT = MaterialCommunityIcons.font;

export default function Icon({ size = 24, color = palette.ink, ...iconProps }) {
    return <MaterialCommunityIcons aria-hidden size={size} color={color} {...iconProps} />;
}
