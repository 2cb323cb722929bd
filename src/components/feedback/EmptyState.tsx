import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../styles/useAppTheme';
import {AppText} from '../AppText';
import {Illustration, type IllustrationName} from '../illustrations/Illustration';
import {Stack} from '../layout/Stack';

const MAX_TEXT_WIDTH = 320;

interface EmptyStateProps {
    illustration: IllustrationName;
    title: string;
    message?: string;
    /** Halves the illustration, for an empty section or search result. */
    compact?: boolean;
}

export function EmptyState({illustration, title, message, compact}: EmptyStateProps): ReactElement {
    const {width, height} = useAppTheme().sizes.stateIllustration;
    const scale = compact ? 0.5 : 1;
    return (
        <Stack gap="lg" padding="lg" align="center" justify="center" style={styles.container}>
            <Illustration name={illustration} width={width * scale} height={height * scale} />
            <Stack gap="sm" style={styles.text}>
                <AppText role="heading" variant={compact ? 'heading' : 'title'} align="center">
                    {title}
                </AppText>
                {message ? (
                    <AppText color="textSecondary" align="center">
                        {message}
                    </AppText>
                ) : null}
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({container: {flexGrow: 1}, text: {width: '100%', maxWidth: MAX_TEXT_WIDTH}});
