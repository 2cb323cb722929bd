import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/buttons/Touchable';
import {Field} from '../../../components/forms/Field';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Row} from '../../../components/layout/Row';
import type {Cuisine} from '../../../definitions/api';
import {cuisines} from '../../../entities/cuisine';
import {makeStyles} from '../../../styles/makeStyles';
import {useAppTheme} from '../../../styles/useAppTheme';

const OPTION_WIDTH = 80;

interface CuisinePickerProps {
    value: Cuisine;
    onChange: (cuisine: Cuisine) => void;
}

export function CuisinePicker({value, onChange}: CuisinePickerProps): ReactElement {
    const {t} = useTranslation('restaurants');
    const {cuisineTints, sizes} = useAppTheme();
    const {fontScale} = useWindowDimensions();
    const styles = useStyles();
    return (
        <Field label={t('editor.cuisine')}>
            <Row wrap role="radiogroup" aria-label={t('editor.cuisine')} gap="xs" align="stretch">
                {cuisines.map(cuisine => (
                    <Touchable
                        key={cuisine}
                        role="radio"
                        aria-checked={cuisine === value}
                        onPress={() => onChange(cuisine)}
                        style={[
                            styles.option,
                            {flexBasis: OPTION_WIDTH * fontScale},
                            cuisine === value && [styles.selected, {backgroundColor: cuisineTints[cuisine]}],
                        ]}>
                        <Illustration name={cuisine} width={sizes.cuisineTile.sm} />
                        <AppText variant="caption" align="center">
                            {t(`cuisines.${cuisine}`)}
                        </AppText>
                    </Touchable>
                ))}
            </Row>
        </Field>
    );
}

const useStyles = makeStyles(({borderWidths, colors, radii, spacing}) => ({
    option: {
        flexGrow: 1,
        alignItems: 'center',
        paddingVertical: spacing.xs,
        borderRadius: radii.lg,
        borderWidth: borderWidths.selected,
        borderColor: 'transparent',
    },
    selected: {borderColor: colors.accent},
}));
