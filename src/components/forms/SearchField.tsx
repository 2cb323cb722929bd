import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../buttons/IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'value' | 'onChangeText' | 'onFocus'> {
    /** The placeholder and the accessible name. */
    label: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
    const {t} = useTranslation();
    return (
        <TextField
            {...props}
            compact
            hideLabel
            role="searchbox"
            icon="search"
            placeholder={props.label}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            action={
                props.value !== '' && (
                    <IconButton icon="x" label={t('clearSearch')} onPress={() => props.onChangeText('')} />
                )
            }
        />
    );
}
