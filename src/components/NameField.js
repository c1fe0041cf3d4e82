import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { fontFamilies, MAX_FONT_SCALE, MIN_TOUCH_SIZE, palette, radii, spacing } from '../styles/theme.js';
import { MAX_NAME_LENGTH } from '../utilities/limits.js';
import { isNameTooLong } from '../utilities/names.js';
import AppText from './AppText.js';

const RULES = { validate: (text) => !isNameTooLong(text) || `Use ${MAX_NAME_LENGTH} characters or fewer` };

/** `control` comes from useNameForm. */
export default function NameField({ control, ...inputProps }) {
    const {
        field: { value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name: 'name', rules: RULES });
    return (
        <View>
            <View style={[styles.field, error && styles.invalidField]}>
                <AppText variant="caption">Name</AppText>
                <TextInput
                    aria-label="Name"
                    style={styles.input}
                    value={value}
                    onChangeText={onChange}
                    onBlur={onBlur}
                    placeholderTextColor={palette.mutedInk}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    returnKeyType="done"
                    selectTextOnFocus
                    {...inputProps}
                />
            </View>
            {error && (
                <AppText variant="caption" role="alert" color={palette.brandDark}>
                    {error.message}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.tiny,
        paddingLeft: spacing.medium,
        borderWidth: 1,
        borderColor: palette.border,
        borderRadius: radii.button,
        backgroundColor: palette.surface,
    },
    invalidField: { borderColor: palette.brandDark },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: spacing.small,
        fontFamily: fontFamilies.bold,
        fontSize: 16,
        color: palette.ink,
    },
});
