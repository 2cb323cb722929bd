import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../styles/useAppTheme';
import {Stack} from '../layout/Stack';
import {Skeleton} from './Skeleton';
import {SkeletonGroup} from './SkeletonGroup';

/** The placeholder of a centred illustration or QR code with text below it. */
export function SkeletonFigure(): ReactElement {
    const {height} = useAppTheme().sizes.stateIllustration;
    return (
        <Stack padding="lg" justify="center" style={styles.container}>
            <SkeletonGroup>
                <Stack gap="lg" align="center">
                    <Skeleton width={height} height={height} radius="card" />
                    <Skeleton width="50%" height={24} />
                    <Skeleton width="70%" height={16} />
                </Stack>
            </SkeletonGroup>
        </Stack>
    );
}

const styles = StyleSheet.create({container: {flexGrow: 1}});
