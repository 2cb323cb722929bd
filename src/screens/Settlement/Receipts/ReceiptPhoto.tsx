import {type ReactElement, useState} from 'react';
import {Image, ScrollView, StyleSheet} from 'react-native';

import {Touchable} from '../../../components/buttons/Touchable';
import {LoadErrorBanner} from '../../../components/feedback/LoadErrorBanner';
import {Skeleton} from '../../../components/feedback/Skeleton';
import {SkeletonGroup} from '../../../components/feedback/SkeletonGroup';
import {Card} from '../../../components/layout/Card';
import {api} from '../../../services/api/api';

const SKELETON_HEIGHT = 420;

interface ReceiptPhotoProps {
    orderId: string;
    receiptId: string;
    label: string;
}

/** A press zooms in and out. */
export function ReceiptPhoto({orderId, receiptId, label}: ReceiptPhotoProps): ReactElement {
    const [isZoomed, setIsZoomed] = useState(false);
    const {currentData, error, refetch} = api.endpoints.getReceipt.useQuery(
        {orderId, receiptId},
        {refetchOnMountOrArgChange: false},
    );

    if (!currentData) {
        return error ? (
            <LoadErrorBanner error={error} refetch={refetch} />
        ) : (
            <SkeletonGroup>
                <Skeleton height={SKELETON_HEIGHT} radius="card" />
            </SkeletonGroup>
        );
    }
    return (
        <Card padding="none">
            <ScrollView horizontal contentContainerStyle={isZoomed ? styles.zoomed : styles.fullWidth}>
                <Touchable
                    aria-label={label}
                    aria-expanded={isZoomed}
                    onPress={() => setIsZoomed(!isZoomed)}
                    style={styles.fullWidth}>
                    <Image source={{uri: currentData.dataUrl}} resizeMode="contain" style={styles.image} />
                </Touchable>
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    fullWidth: {width: '100%'},
    zoomed: {width: '250%'},
    image: {width: '100%', aspectRatio: 3 / 4},
});
